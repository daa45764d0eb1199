import { isEmailAddress } from '../email';
import { REPORT_STEPS, type Report, type ReportFacts } from '../report';
import { resolveFacts } from './reportFacts';
import { listFactSections, type FactField } from './reportFields';
import { listReleaseUrls, type ReportSources } from './reportSources';

/** A host and a path, with or without a scheme, anywhere in pasted share text. */
const LINK_PATTERN = /\w\.[a-z]{2,}\/\S/i;

export type ReportErrors = Partial<
  Record<keyof Report | keyof ReportFacts, string>
>;

/** Returns a message for each field of the report's current step that blocks the next one. */
export function validateStep(
  report: Report,
  sources: ReportSources,
): ReportErrors {
  switch (report.step) {
    case REPORT_STEPS.scope:
      return validateScope(report);
    case REPORT_STEPS.facts:
      return {
        ...validateFacts(report, sources),
        ...validateCopyLinks(report, sources),
      };
    default:
      return validateMessage(report);
  }
}

function validateScope({ kind, releaseIds, platforms }: Report): ReportErrors {
  const errors: ReportErrors = {};
  if (releaseIds.length === 0 && kind !== 'wrong_profile') {
    errors.releaseIds = 'Choose a release.';
  }
  if (platforms.length === 0) {
    errors.platforms = 'Choose a platform.';
  }
  return errors;
}

function validateFacts(report: Report, sources: ReportSources): ReportErrors {
  const facts = resolveFacts(report, sources);
  const entries = listFactSections(report, sources)
    .flatMap(section => section.fields)
    .map(field => [field.key, validateFact(field, facts)]);
  return Object.fromEntries(entries.filter(([, error]) => error));
}

function validateFact(
  field: FactField,
  facts: ReportFacts,
): string | undefined {
  if (field.type === 'statement') {
    return facts[field.key] ? undefined : field.requiredMessage;
  }
  if (field.type === 'corrections') {
    if (!facts.corrections?.length) {
      return field.requiredMessage;
    }
    return facts.corrections.every(({ before }) => before.trim())
      ? undefined
      : 'Say what each detail should be.';
  }
  const text = facts[field.key]?.trim();
  if (!text) {
    return field.requiredMessage;
  }
  return field.type === 'links' && !LINK_PATTERN.test(text)
    ? "That isn't a full link. Copy it from the platform's Share menu."
    : undefined;
}

/** A notice that names the original would have the artist's own release removed. */
function validateCopyLinks(
  { kind, releaseIds, platforms, facts }: Report,
  sources: ReportSources,
): ReportErrors {
  const originalUrls = releaseIds.flatMap(id =>
    listReleaseUrls(sources, id, platforms),
  );
  // A Share menu appends tracking parameters to the URL.
  const namesOriginal = facts.contentUrl
    ?.split(/\s+/)
    .some(link =>
      originalUrls.some(
        url =>
          link === url ||
          link.startsWith(`${url}?`) ||
          link.startsWith(`${url}&`),
      ),
    );
  return kind === 'copy' && namesOriginal
    ? { contentUrl: "That's your own release. Paste the link to the copy." }
    : {};
}

function validateMessage({
  deliveryMethod,
  recipient,
  body,
}: Report): ReportErrors {
  const errors: ReportErrors = {};
  if (deliveryMethod === 'email' && !isEmailAddress(recipient.trim())) {
    errors.recipient = 'Enter one email address, like name@example.com.';
  }
  if (body.trim() === '') {
    errors.body = "The message can't be empty.";
  }
  return errors;
}
