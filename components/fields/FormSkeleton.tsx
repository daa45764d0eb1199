import type { ReactElement } from 'react';
import { SkeletonBlock } from '../common/Skeleton';

/** A heading, the release field and a panel of choices. */
export function FormSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock $height={36} $widthPercent={60} />
      <SkeletonBlock $height={64} />
      <SkeletonBlock $height={116} />
      <SkeletonBlock $height={48} />
    </>
  );
}
