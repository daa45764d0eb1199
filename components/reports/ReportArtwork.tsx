import type { ReactElement } from 'react';
import type { Report } from '../../model/report';
import { Tile } from '../../theme/layout';
import { CoverArt } from '../common/CoverArt';
import { Icon } from '../common/Icon';
import { REPORT_KIND_ICONS } from './reportAppearance';

interface ReportArtworkProps {
  report: Report;
  size: number;
}

/** The cover of the report's first release, or else the icon of its kind. */
export function ReportArtwork({
  report,
  size,
}: ReportArtworkProps): ReactElement {
  if (report.coverUrl) {
    return <CoverArt coverUrl={report.coverUrl} size={size} />;
  }
  return (
    <Tile $size={size}>
      <Icon name={REPORT_KIND_ICONS[report.kind]} size={size / 2} />
    </Tile>
  );
}
