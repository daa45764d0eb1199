import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { expect, test } from '../../e2e/support/test';

const OUTPUT_DIRECTORY = join(__dirname, '../../../out/screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const LONG_SCREEN_HEIGHT = 2200;

export type Step = (page: Page) => Promise<unknown>;

export interface ScreenState {
  /** Run in order, starting from the seed data and a blank page. */
  steps: Step[];
  /** Text or a label that is visible once the state is reached. */
  text: string | RegExp;
  /** Captures more than a phone's height. */
  isLong?: boolean;
}

/** Declares a test per state, which saves its four screenshots and runs axe-core in both themes. */
export function captureScreen(
  screenName: string,
  states: Record<string, ScreenState>,
): void {
  for (const [stateName, state] of Object.entries(states)) {
    const name = `${screenName}.${stateName}`;
    test(name, ({ page }) => captureState(page, name, state));
  }
}

async function captureState(
  page: Page,
  name: string,
  { steps, text, isLong }: ScreenState,
): Promise<void> {
  const viewports = VIEWPORTS.map(viewport =>
    isLong ? { ...viewport, height: LONG_SCREEN_HEIGHT } : viewport,
  );
  for (const runStep of steps) {
    await runStep(page);
  }
  await page
    .getByText(text)
    .or(page.getByLabel(text))
    .filter({ visible: true })
    .first()
    .waitFor();

  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await page.evaluate(waitForRendering);
      await page.screenshot({
        path: join(
          OUTPUT_DIRECTORY,
          `${colorScheme}-${viewport.width}`,
          `${name}.png`,
        ),
        style: '#dev-panel { display: none }',
      });
    }
    expect
      .soft(
        await listSeriousFindings(page),
        `axe-core findings in the ${colorScheme} theme`,
      )
      .toEqual([]);
  }
  // A response that is still being changed must not fail the test.
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

/** Runs in the page. A list measures itself in one frame and renders its rows in the next. */
async function waitForRendering(): Promise<void> {
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  await document.fonts.ready;
  await Promise.allSettled(
    [...document.images].map(image => {
      image.loading = 'eager';
      return image.decode();
    }),
  );
}

async function listSeriousFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // No page has frames, and the default mode opens another page for each run.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
