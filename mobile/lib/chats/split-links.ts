interface TextSegment {
  text: string;
  url?: string;
}

const WEB_ADDRESS =
  /\b(?:https?:\/\/|www\.)(?:\([^\s()]*\)|[^\s<>()])*(?:\([^\s()]*\)|[^\s<>().,;:!?'"»])/;
const MAIL_ADDRESS = /\b[\w.+-]{1,64}@[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63})+/;
const PHONE_NUMBER = /\B\+\d(?:[ -]?\d){9,14}\b/;
const LINK_PATTERN = new RegExp(
  `(${WEB_ADDRESS.source}|${MAIL_ADDRESS.source}|${PHONE_NUMBER.source})`,
  'i',
);

function buildUrl(link: string): string {
  if (/^https?:\/\//i.test(link)) return link;
  if (/^www\./i.test(link)) return `https://${link}`;
  return link.includes('@') ? `mailto:${link}` : `tel:${link.replace(/[ -]/g, '')}`;
}

/** Splits text around its web addresses, mail addresses and international phone numbers. */
export function splitLinks(text: string): TextSegment[] {
  // `split` puts the captured links at the odd indexes.
  return text
    .split(LINK_PATTERN)
    .map((part, index) => (index % 2 === 1 ? { text: part, url: buildUrl(part) } : { text: part }));
}
