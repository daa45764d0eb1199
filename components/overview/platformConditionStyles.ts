import type { PlatformCondition } from '../../model/overview';
import type { ColorName } from '../../theme/palettes';
import type { StateLabelProps } from '../common/StateLabel';

interface PlatformConditionStyle {
  state: StateLabelProps;
  arcColor: ColorName;
}

export const PLATFORM_CONDITION_STYLES: Record<
  PlatformCondition,
  PlatformConditionStyle
> = {
  high_alert: {
    state: { label: 'Urgent alert', icon: 'close-circle', color: 'danger' },
    arcColor: 'danger',
  },
  alert: {
    state: { label: 'Alert', icon: 'alert-circle', color: 'warning' },
    arcColor: 'warningFill',
  },
  missing: {
    state: { label: 'Incomplete', icon: 'alert-circle', color: 'warning' },
    arcColor: 'warningFill',
  },
  unknown: {
    state: { label: 'Unknown', icon: 'help-circle', color: 'neutral' },
    arcColor: 'neutral',
  },
  paused: {
    state: { label: 'Paused', icon: 'pause-circle', color: 'neutral' },
    arcColor: 'neutral',
  },
  empty: {
    state: { label: 'Watching', icon: 'clock-outline', color: 'neutral' },
    arcColor: 'neutral',
  },
  live: {
    state: { label: 'Live', icon: 'check-circle', color: 'success' },
    arcColor: 'success',
  },
};
