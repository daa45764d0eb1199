import { buildReport } from '../test/fixtures/reports';
import { hasUnsavedEdits, moveToStep, reduceDraft } from './reportDraft';

const report = buildReport({ facts: { legalName: 'Robin Vale' } });
const savedDraft = { report, savedReport: report };
const generatedText = { subject: 'Generated subject', body: 'Generated body' };

it('keeps the other facts when one changes', () => {
  const draft = reduceDraft(savedDraft, {
    type: 'changeFacts',
    changes: { phoneNumber: '555' },
  });

  expect(draft.report.facts).toEqual({
    legalName: 'Robin Vale',
    phoneNumber: '555',
  });
});

it('protects an edited subject from regeneration', () => {
  const draft = reduceDraft(savedDraft, {
    type: 'editText',
    changes: { subject: 'Edited' },
  });

  expect(draft.report.isBodyEdited).toBe(true);
});

it('has no unsaved edits after a save', () => {
  const editedDraft = reduceDraft(savedDraft, {
    type: 'editText',
    changes: { body: 'Edited' },
  });

  const draft = reduceDraft(editedDraft, {
    type: 'markSaved',
    report: editedDraft.report,
  });

  expect(hasUnsavedEdits(draft)).toBe(false);
});

it.each([
  [{ step: 2 }, 3, { state: 'draft', body: 'Generated body' }],
  [{ step: 2, isBodyEdited: true }, 3, { state: 'draft', body: 'Stored body' }],
  [{ step: 3 }, 4, { state: 'ready', body: 'Stored body' }],
  [{ step: 4, state: 'ready' }, 3, { state: 'draft', body: 'Stored body' }],
] as const)('moving %j to step %i gives %j', (overrides, step, expected) => {
  expect(moveToStep(buildReport(overrides), step, generatedText)).toMatchObject(
    expected,
  );
});
