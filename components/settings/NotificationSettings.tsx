import type { ReactElement } from 'react';
import { useServices } from '../../contexts/RuntimeContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useUpdatePrefs } from '../../hooks/useAccount';
import { usePushSetting } from '../../hooks/usePushSetting';
import { Footnote } from '../common/Footnote';
import { Icon } from '../common/Icon';
import { ListPanel } from '../common/ListPanel';
import { PressableRow } from '../common/ListRow';
import { WriteError } from '../common/ResultMessage';
import { Section } from '../common/Section';
import { ToggleRow } from '../fields/ToggleRow';

const PUSH_ONLY_NOTE =
  'Your phone decides when push alerts arrive while the app is closed. Email is the surest way to hear of a takedown.';
const NO_NOTIFICATIONS_NOTE =
  "With both off, you won't hear of a takedown until you open the app.";

export function NotificationSettings(): ReactElement {
  const { linkOpener } = useServices();
  const { prefs } = useWorkspace();
  const updatePrefs = useUpdatePrefs();
  const push = usePushSetting();

  return (
    <Section title="Notifications">
      <ListPanel>
        <ToggleRow
          title="Email alerts"
          isOn={prefs.emailAlerts}
          onChange={emailAlerts => updatePrefs({ emailAlerts })}
        />
        <ToggleRow
          title="Push alerts"
          subtitle={
            push.isPermissionDenied
              ? 'Allow notifications in system settings'
              : undefined
          }
          isOn={push.isOn}
          onChange={push.setIsOn}
        />
        {push.isPermissionDenied && (
          <PressableRow
            role="link"
            title="Open system settings"
            titleColor="link"
            trailing={<Icon name="open-in-new" size={20} />}
            onPress={linkOpener.openSystemSettings}
          />
        )}
      </ListPanel>
      <WriteError action="turn on push alerts" error={push.error} />
      {!prefs.emailAlerts && (
        <Footnote text={push.isOn ? PUSH_ONLY_NOTE : NO_NOTIFICATIONS_NOTE} />
      )}
    </Section>
  );
}
