import type { ReactElement } from 'react';
import {
  useCurrentArtist,
  useWorkspace,
} from '../../contexts/WorkspaceContext';
import { formatPlanSummary } from '../../formatters/plan';
import { useUpdatePrefs } from '../../hooks/useAccount';
import { usePasskeys } from '../../hooks/usePasskeys';
import { usePlan } from '../../hooks/usePlan';
import type { ThemePreference } from '../../model/workspace';
import type { TabScreenProps } from '../../navigation/routes';
import { ListPanel } from '../common/ListPanel';
import { ListRow, PressableRow } from '../common/ListRow';
import type { Option } from '../common/Option';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { TabScreen } from '../layout/TabScreen';
import { ArtistSettings } from './ArtistSettings';
import { NotificationSettings } from './NotificationSettings';
import { SignOutControl } from './SignOutControl';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen({
  navigation,
}: TabScreenProps<'Settings'>): ReactElement {
  const { account, prefs } = useWorkspace();
  const artist = useCurrentArtist();
  const plan = usePlan();
  const passkeys = usePasskeys().data;
  const updatePrefs = useUpdatePrefs();

  return (
    <TabScreen>
      <ScrollContent isRefreshable>
        <ArtistSettings key={artist.id} artist={artist} />
        <NotificationSettings />
        <Section title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={prefs.theme}
            onChange={theme => updatePrefs({ theme })}
          />
        </Section>
        <Section title="Account">
          <ListPanel>
            <ListRow title="Signed in as" subtitle={account.email} />
            <PressableRow
              title="Plan"
              value={formatPlanSummary(plan)}
              onPress={() => navigation.navigate('Plan')}
            />
            <PressableRow
              title="Passkeys"
              value={passkeys && String(passkeys.length || 'None')}
              onPress={() => navigation.navigate('Passkeys')}
            />
            <SignOutControl variant="row" />
          </ListPanel>
        </Section>
      </ScrollContent>
    </TabScreen>
  );
}
