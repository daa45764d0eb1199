import { buildReport } from '../test/fixtures/reports';
import { appendWrite, type QueuedWrite } from './queuedWrite';
import type { Report } from './report';

const THEME_WRITE: QueuedWrite = {
  type: 'updatePrefs',
  changes: { theme: 'dark' },
};
const NEWER_SAVE = buildSave({ body: 'Newer body' });

function buildSave(overrides?: Partial<Report>): QueuedWrite {
  return { type: 'saveReport', report: buildReport(overrides) };
}

describe('appendWrite', () => {
  it('replaces an earlier save of the same draft', () => {
    expect(appendWrite([THEME_WRITE, buildSave()], NEWER_SAVE)).toEqual([
      THEME_WRITE,
      NEWER_SAVE,
    ]);
  });

  it.each([
    ['the first write', [buildSave()]],
    ['the save of another draft', [THEME_WRITE, buildSave({ id: 'report-2' })]],
    [
      'the save of a sent report',
      [THEME_WRITE, buildSave({ state: 'sent_by_user' })],
    ],
  ])('keeps %s', (_name, pendingWrites) => {
    expect(appendWrite(pendingWrites, NEWER_SAVE)).toEqual([
      ...pendingWrites,
      NEWER_SAVE,
    ]);
  });
});
