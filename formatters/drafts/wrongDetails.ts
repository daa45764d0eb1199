import moment from 'moment';
import type { FieldChange } from '../../model/alert';
import type { Release } from '../../model/release';
import type { ReportFacts, ReportScope, ReportText } from '../../model/report';
import {
  listReleaseUrls,
  type ReportSources,
} from '../../model/drafts/reportSources';
import { formatReleaseDate } from '../dates';
import { FIELD_LABELS } from '../fieldChanges';
import { formatPlatformNames, formatPlatformSummary } from '../platforms';
import {
  formatFact,
  formatLetter,
  formatReleaseDetails,
  joinLines,
} from './parts';

/** A correction's values are editable text, so the label gives a bare count its meaning. */
export const CORRECTION_LABELS = {
  ...FIELD_LABELS,
  playback: 'Tracks blocked outside SoundCloud',
};

export function draftWrongDetails(
  release: Release,
  { platforms }: ReportScope,
  { corrections = [], distributorAccount }: ReportFacts,
  sources: ReportSources,
): ReportText {
  const { artist } = sources;
  return {
    subject: `${release.title} has wrong details on ${formatPlatformSummary(platforms)} (UPC ${release.upc})`,
    body: formatLetter(
      artist.name,
      `My release “${release.title}” shows wrong details on ${formatPlatformNames(platforms)}.`,
      'Please send the corrections below as an update to the existing release, without taking it down.',
      ...corrections.map(formatCorrection),
      joinLines(
        formatFact('Artist', artist.name),
        formatFact('Account', distributorAccount),
      ),
      formatReleaseDetails(
        release,
        listReleaseUrls(sources, release.id, platforms),
      ),
    ),
  };
}

function formatCorrection({ field, before, after }: FieldChange): string {
  return joinLines(
    CORRECTION_LABELS[field],
    formatFact('Shown now', formatCorrectionValue(field, after)),
    formatFact('Should be', formatCorrectionValue(field, before)),
  );
}

// A date from a check is written like the letter's other dates. Typed text stays as it is.
function formatCorrectionValue(
  field: FieldChange['field'],
  value: string,
): string {
  return field === 'date' && moment(value, 'YYYY-MM-DD', true).isValid()
    ? formatReleaseDate(value)
    : value;
}
