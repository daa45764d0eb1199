import type { Page } from '@playwright/test';
import type { PlatformCode } from '../../../model/platform';
import {
  getButton,
  getText,
  goOffline,
  openRelease,
} from '../../e2e/support/app';
import {
  applyScenario,
  getSeedRelease,
  runTwoChecks,
} from '../../e2e/support/devConsole';
import { ARTIST_EMAIL, LABEL_EMAIL, signIn } from '../../e2e/support/session';
import type { ScreenState, Step } from './captureScreen';
import { failRequests, serveCanceledPlan, stallRequests } from './responses';

type Role = Parameters<Page['getByRole']>[0];

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

export function signInAs(email: string): Step {
  return page => signIn(page, email);
}

export const signInAsArtist = signInAs(ARTIST_EMAIL);
export const signInAsLabel = signInAs(LABEL_EMAIL);

/** The label with a canceled plan, because the lapsed login has no alerts, reports or moves. */
export const signInReadOnly: Step = async page => {
  await signInAsLabel(page);
  await serveCanceledPlan(page);
  await page.goto('/');
  await getButton(page, 'View my releases read-only').click();
};

export function visitPath(path: string): Step {
  return page => page.goto(path);
}

export function visitRelease(title: string): Step {
  return page => openRelease(page, title);
}

/** Presses the first control whose name contains `name`. */
export function pressControl(
  name: string | RegExp,
  role: Role = 'button',
): Step {
  return page => page.getByRole(role, { name }).first().click();
}

export function fillField(label: string, text: string): Step {
  return page => page.getByLabel(label, { exact: true }).fill(text);
}

export function waitForText(text: string): Step {
  return page => getText(page, text).first().waitFor();
}

/** Applies a dev console scenario to a release and runs the checks that confirm it. */
export function runScenario(
  scenario: string,
  title: string,
  platform?: PlatformCode,
): Step {
  return async () => {
    const { artistId, upc } = await getSeedRelease(title);
    await applyScenario(scenario, { upc, platform });
    await runTwoChecks(artistId);
  };
}

export const takeDownArtistCatalog: Step = async () => {
  const { artistId } = await getSeedRelease('Glasshouse');
  await applyScenario('takedown', { artistId });
  await runTwoChecks(artistId);
};

/** The content, offline and read-only states of a screen of the label's account. */
export function createContentStates({
  steps,
  text,
}: {
  steps: Step[];
  text: string;
}): Record<string, ScreenState> {
  return {
    content: { steps: [signInAsLabel, ...steps], text },
    offline: {
      steps: [signInAsLabel, ...steps, waitForText(text), goOffline],
      text: 'Offline — showing data',
    },
    'read-only': { steps: [signInReadOnly, ...steps], text },
  };
}

/** The loading and error states of a screen whose data comes from `pathGlob`. */
export function createFallbackStates(
  pathGlob: string,
  steps: Step[],
): Record<string, ScreenState> {
  return {
    loading: {
      steps: [
        signInAsLabel,
        stallRequests(pathGlob),
        ...steps,
        waitForAccountScreen,
      ],
      text: 'Loading',
    },
    error: {
      steps: [signInAsLabel, failRequests(pathGlob), ...steps],
      text: "Couldn't load",
    },
  };
}

// The workspace has a loading state of its own, which comes first.
const waitForAccountScreen: Step = page =>
  getButton(page, /^(Switch artist|Go back|Close)/)
    .first()
    .waitFor();
