import { expect } from '@playwright/test';
import axios from 'axios';
import assert from 'node:assert';
import type { PlatformCode } from '../../../model/platform';
import { DEV_CONSOLE_URL } from './environment';

const http = axios.create({ baseURL: DEV_CONSOLE_URL });

export interface SeedRelease {
  id: string;
  artistId: string;
  upc: string;
  title: string;
}

interface Mail {
  subject: string;
  text: string;
  code?: string;
}

/** One release or all of an artist's. Without `platform`, on all eight. */
type ScenarioTarget = ({ upc: string } | { artistId: string }) & {
  platform?: PlatformCode;
};

export async function resetServer(): Promise<void> {
  await http.post('/reset');
}

export async function getSeedRelease(title: string): Promise<SeedRelease> {
  const { data } = await http.get<SeedRelease[]>('/releases');
  const release = data.find(candidate => candidate.title === title);
  assert(release, `no seed release has the title "${title}"`);
  return release;
}

/** docs/dev-server.md lists the scenarios. */
export async function applyScenario(
  scenario: string,
  target: ScenarioTarget,
): Promise<void> {
  await http.post('/scenarios', { scenario, ...target });
}

/** Resolves when the scheduled check has finished and its email is in the inbox. */
export async function runCheck(artistId: string): Promise<void> {
  await http.post('/checks', { artistId });
}

/** Runs the two consecutive checks that confirm a miss. */
export async function runTwoChecks(artistId: string): Promise<void> {
  await runCheck(artistId);
  await runCheck(artistId);
}

/** Newest first. Without `to`, every recipient's. */
export async function listMail(to?: string): Promise<Mail[]> {
  const { data } = await http.get<Mail[]>('/mail', { params: { to } });
  return data;
}

/** The subjects of all mail except sign-in codes, newest first. */
export async function listNotificationSubjects(): Promise<string[]> {
  const mail = await listMail();
  return mail.filter(({ code }) => !code).map(({ subject }) => subject);
}

/** Returns the code that `requestCode` causes the server to email. */
export async function receiveSignInCode(
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  async function listCodes(): Promise<string[]> {
    return (await listMail(email)).flatMap(mail => mail.code ?? []);
  }
  const previousCodes = await listCodes();
  await requestCode();
  await expect.poll(listCodes).toHaveLength(previousCodes.length + 1);
  const [code = ''] = await listCodes();
  return code;
}

/** The Spotify profile of Saffron Transit, which no account has imported. */
export async function getImportableArtistLink(): Promise<string> {
  const { data } = await http.get<{ links: { spotify: string } }>(
    '/importable-artist',
  );
  return data.links.spotify;
}
