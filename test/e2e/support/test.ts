import { test as baseTest, expect } from '@playwright/test';
import { resetServer } from './devConsole';

export { expect };

/** Starts every test from the seed data, and fails it on an uncaught error in any page. */
export const test = baseTest.extend<{ seedData: void; pageErrorCheck: void }>({
  seedData: [
    // Playwright reads a fixture's dependencies from this pattern.
    async ({}, runTest) => {
      await resetServer();
      await runTest();
    },
    { auto: true },
  ],
  pageErrorCheck: [
    async ({ context }, runTest) => {
      const pageErrors: Error[] = [];
      context.on('weberror', webError => pageErrors.push(webError.error()));
      await runTest();
      expect(pageErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],
});
