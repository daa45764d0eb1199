import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ALERT_STATE_LABELS, ALERT_TYPE_LABELS } from '../../formatters/alerts';
import { useMarkListRead } from '../../hooks/useReadMarks';
import type {
  AlertFilter,
  AlertGroup,
  AlertSelection,
} from '../../model/alert';
import { WrappingRow } from '../../theme/layout';
import { SCREEN_MARGIN, spacing } from '../../theme/metrics';
import type { Option } from '../common/Option';
import { TextLink } from '../common/TextLink';
import { MenuChip } from '../fields/MenuChip';

const TYPE_OPTIONS: Option<AlertSelection['type']>[] = [
  { value: 'all', label: 'All types' },
  { value: 'takedown', label: ALERT_TYPE_LABELS.takedown },
  { value: 'wrong_credit', label: ALERT_TYPE_LABELS.wrong_credit },
  { value: 'detail_change', label: ALERT_TYPE_LABELS.detail_change },
  { value: 'move_mismatch', label: ALERT_TYPE_LABELS.move_mismatch },
];

interface AlertToolbarProps {
  filter: AlertFilter;
  groups: readonly AlertGroup[] | undefined;
  /** Of every type. */
  openCount: number;
  onSelect(selection: AlertSelection): void;
}

export function AlertToolbar({
  filter,
  groups = [],
  openCount,
  onSelect,
}: AlertToolbarProps): ReactElement {
  const markListRead = useMarkListRead(filter);
  const state = filter.state ?? 'all';
  const type = filter.type ?? 'all';
  const stateOptions: Option<AlertSelection['state']>[] = [
    { value: 'open', label: type === 'all' ? `Open ${openCount}` : 'Open' },
    { value: 'resolved', label: ALERT_STATE_LABELS.resolved },
    { value: 'dismissed', label: ALERT_STATE_LABELS.dismissed },
    { value: 'all', label: 'All states' },
  ];

  return (
    <Layout>
      <Filters>
        <MenuChip
          title="State"
          options={stateOptions}
          value={state}
          isSelected={state !== 'all'}
          onChange={value => onSelect({ state: value, type })}
        />
        <MenuChip
          title="Type"
          options={TYPE_OPTIONS}
          value={type}
          isSelected={type !== 'all'}
          onChange={value => onSelect({ state, type: value })}
        />
      </Filters>
      {groups.some(group => !group.readAt) && (
        <TextLink label="Mark all read" onPress={() => markListRead(groups)} />
      )}
    </Layout>
  );
}

const Layout = styled(WrappingRow)`
  justify-content: space-between;
  padding: 0 ${SCREEN_MARGIN}px;
`;

const Filters = styled(WrappingRow)`
  flex-shrink: 1;
  column-gap: ${spacing.sm}px;
`;
