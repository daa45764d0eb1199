import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import './devPanel.css';
import { previewPushService } from './previewServices';

const POLL_INTERVAL_MS = 1_500;
/** From this width, the open panel fits beside the app. */
const WIDE_WINDOW_QUERY = '(min-width: 1060px)';

interface TestLogin {
  email: string;
  description: string;
}

interface Mail {
  to: string;
  code?: string;
}

/** Test logins, the newest sign-in code and the stand-in for system notifications. */
export function DevPanel(): ReactElement {
  const [isOpen, setIsOpen] = useState(matchMedia(WIDE_WINDOW_QUERY).matches);
  const { permission, displayedMessages } = useStore(previewPushService.store);

  return (
    <>
      <details
        open={isOpen}
        onToggle={event => setIsOpen(event.currentTarget.open)}
      >
        <summary>Dev</summary>
        {isOpen && <SignInHelp />}
        <h2>Notifications</h2>
        <label>
          <input
            type="checkbox"
            checked={permission === 'granted'}
            onChange={event =>
              previewPushService.store.setState({
                permission: event.target.checked ? 'granted' : 'denied',
              })
            }
          />
          Allowed in system settings
        </label>
        <button onClick={() => previewPushService.emitSampleAlert()}>
          Emit a sample alert
        </button>
        <a href={DEV_CONSOLE_URL} target="_blank" rel="noreferrer">
          Open the dev console
        </a>
      </details>
      <div className="notifications">
        {displayedMessages.map(message => (
          <button
            key={message.id}
            onClick={() => previewPushService.tapMessage(message)}
          >
            <strong>{message.title}</strong>
            {message.body}
          </button>
        ))}
      </div>
    </>
  );
}

function SignInHelp(): ReactElement {
  const logins = useConsoleList<TestLogin>('/logins');
  const codeMail = useConsoleList<Mail>('/mail')?.find(mail => mail.code);
  if (!logins) {
    return <p>Waiting for the dev server…</p>;
  }
  return (
    <>
      <h2>Test logins</h2>
      {logins.map(({ email, description }) => (
        <p key={email}>
          <code>{email}</code>
          {description}
        </p>
      ))}
      <h2>Newest sign-in code</h2>
      <p>
        <code className="sign-in-code">{codeMail?.code}</code>
        {codeMail?.to ?? 'None requested yet'}
      </p>
    </>
  );
}

/** Polls a list of the dev console. Returns undefined while the console is unreachable. */
function useConsoleList<Item>(path: string): Item[] | undefined {
  const [items, setItems] = useState<Item[]>();
  useEffect(() => {
    function fetchItems(): void {
      fetch(DEV_CONSOLE_URL + path)
        .then(response => response.json())
        .then(setItems, () => setItems(undefined));
    }
    fetchItems();
    const timer = setInterval(fetchItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}
