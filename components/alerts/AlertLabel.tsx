import type { ReactElement } from 'react';
import { formatAlertLabel, SEVERITY_COLORS } from '../../formatters/alerts';
import type { AlertClassification, AlertType } from '../../model/alert';
import type { IconName } from '../common/Icon';
import { StateLabel } from '../common/StateLabel';

const ICONS_BY_TYPE: Record<AlertType, IconName> = {
  takedown: 'close-circle',
  wrong_credit: 'alert-circle',
  detail_change: 'pencil-circle',
  move_mismatch: 'swap-horizontal-circle',
};

export function AlertLabel(alert: AlertClassification): ReactElement {
  const label = formatAlertLabel(alert);
  switch (alert.state) {
    case 'open':
      return (
        <StateLabel
          label={label}
          icon={ICONS_BY_TYPE[alert.type]}
          color={SEVERITY_COLORS[alert.severity]}
        />
      );
    case 'resolved':
      return <StateLabel label={label} icon="check-circle" color="success" />;
    case 'dismissed':
      return <StateLabel label={label} icon="minus-circle" color="neutral" />;
  }
}
