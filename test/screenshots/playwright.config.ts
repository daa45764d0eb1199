// The same servers and browser as the end-to-end tests, with the specs of this directory.
export { default } from '../e2e/playwright.config';
