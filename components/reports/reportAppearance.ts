import type { ReportKind, ReportStatus } from '../../model/report';
import type { IconName } from '../common/Icon';
import type { StateLabelProps } from '../common/StateLabel';

export const REPORT_KIND_ICONS: Record<ReportKind, IconName> = {
  missing_release: 'music-note-off-outline',
  copy: 'copyright',
  wrong_profile: 'account-question-outline',
  wrong_details: 'text-box-edit-outline',
};

export const REPORT_STATUS_STYLES: Record<
  ReportStatus,
  Omit<StateLabelProps, 'label'>
> = {
  draft: { icon: 'pencil-circle', color: 'textSecondary' },
  ready: { icon: 'send-circle', color: 'link' },
  waiting: { icon: 'clock-outline', color: 'textSecondary' },
  follow_up_due: { icon: 'clock-alert', color: 'warning' },
  fixed: { icon: 'check-circle', color: 'success' },
  closed: { icon: 'archive-outline', color: 'neutral' },
};
