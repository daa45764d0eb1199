import type { ReportMessage } from '../report';

/** Mail apps publish no limit and can cut a longer link without telling the user. */
const MAX_MAILTO_LENGTH = 8_000;

type Mail = Pick<ReportMessage, 'recipient' | 'subject' | 'body'>;

export function createMailtoUrl({ recipient, subject, body }: Mail): string {
  const address = encodeField(recipient.trim()).replace('%40', '@');
  return `mailto:${address}?subject=${encodeField(subject.replace(/\s+/g, ' '))}&body=${encodeField(body)}`;
}

export function isTooLongForMailto(mail: Mail): boolean {
  return createMailtoUrl(mail).length > MAX_MAILTO_LENGTH;
}

// RFC 6068 requires CRLF line breaks, and encodeURIComponent throws on an unpaired surrogate.
function encodeField(text: string): string {
  return encodeURIComponent(
    text.replace(/\r?\n/g, '\r\n').replace(/[\uD800-\uDFFF]/gu, '\uFFFD'),
  );
}
