import type { ReactElement } from 'react';
import { ResultMessage } from '../common/ResultMessage';

export function OfflineNotice(): ReactElement {
  return (
    <ResultMessage
      tone="neutral"
      icon="cloud-off-outline"
      title="Offline — go online to sign in"
    />
  );
}
