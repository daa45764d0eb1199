import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { useMoves } from '../../hooks/useMoves';
import { usePlatforms } from '../../hooks/useReferenceData';
import { useReports } from '../../hooks/useReports';
import type { TabScreenProps, ToolsSection } from '../../navigation/routes';
import { SCREEN_MARGIN, spacing } from '../../theme/metrics';
import type { Option } from '../common/Option';
import { SegmentedControl } from '../common/SegmentedControl';
import { DashboardList } from '../dashboards/DashboardList';
import { TabScreen } from '../layout/TabScreen';
import { MoveList } from '../moves/MoveList';
import { ReportList } from '../reports/ReportList';

const SECTION_OPTIONS: Option<ToolsSection>[] = [
  { value: 'reports', label: 'Reports' },
  { value: 'moves', label: 'Move Guard' },
  { value: 'dashboards', label: 'Dashboards' },
];

export function ToolsScreen({
  navigation,
  route,
}: TabScreenProps<'Tools'>): ReactElement {
  const artist = useCurrentArtist();
  const queries = {
    reports: useReports(artist.id),
    moves: useMoves(artist.id),
    dashboards: usePlatforms(),
  };
  // A deep link can name a section that does not exist.
  const section =
    SECTION_OPTIONS.find(({ value }) => value === route.params?.section)
      ?.value ?? 'reports';

  return (
    <TabScreen query={queries[section]}>
      <SectionBar>
        <SegmentedControl
          label="Tool"
          options={SECTION_OPTIONS}
          value={section}
          onChange={value => navigation.setParams({ section: value })}
        />
      </SectionBar>
      {section === 'reports' && (
        <ReportList key={artist.id} query={queries.reports} />
      )}
      {section === 'moves' && (
        <MoveList key={artist.id} query={queries.moves} />
      )}
      {section === 'dashboards' && <DashboardList query={queries.dashboards} />}
    </TabScreen>
  );
}

const SectionBar = styled.View`
  padding: 0 ${SCREEN_MARGIN}px ${spacing.md}px;
`;
