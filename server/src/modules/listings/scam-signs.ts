import { SCAM_SIGN_TYPES, type ListingContent, type ScamSign } from '@eloba/contract/listings';
import { truncateText } from '@eloba/contract/text';
import { NEGATION_PATTERNS, SCAM_RULES } from './scam-rules';

const MAX_EXCERPT_CODE_POINTS = 200;
const SENTENCE_BOUNDARY = /(?<=[.!?;])\s|\n/;
const CLAUSE_BOUNDARY = /[,.()]| (?:[-–—]|and|but|amma|ancaq|lakin|ve|и|но|а) /u;

function compilePatterns(patterns: string[]): RegExp {
  return new RegExp(String.raw`(?<!\p{L})(?:${patterns.join('|')})(?!\p{L})`, 'gu');
}

const NEGATION = compilePatterns(NEGATION_PATTERNS);
const COMPILED_RULES = SCAM_RULES.map((rule) => ({
  ...rule,
  pattern: compilePatterns(rule.patterns),
}));

/** Gives the same text whether or not the poster typed Azerbaijani letters, ё or apostrophes. */
function normalizeSentence(sentence: string): string {
  return sentence
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?<=[a-zе])\p{M}+|[\p{Cf}'’]|(?<=\d)[.,](?=\d)/gu, '')
    .normalize('NFC')
    .replaceAll('ə', 'e')
    .replaceAll('ı', 'i')
    .replace(/\s+/g, ' ');
}

function isNegated({ 0: matchedText, index, input }: RegExpExecArray): boolean {
  const textBefore = input.slice(0, index).split(CLAUSE_BOUNDARY).at(-1);
  const [textAfter] = input.slice(index + matchedText.length).split(CLAUSE_BOUNDARY, 1);
  return `${textBefore}${matchedText}${textAfter}`.search(NEGATION) !== -1;
}

/** Returns each type of scam sign in a listing's text once, with the first sentence that shows it. */
export function findScamSigns({
  kind,
  title,
  description,
}: Pick<ListingContent, 'kind' | 'title' | 'description'>): ScamSign[] {
  const rules = COMPILED_RULES.filter((rule) => kind === 'job' || !rule.isJobOnly);
  const signs = `${title}\n${description}`.split(SENTENCE_BOUNDARY).flatMap((sentence) => {
    const text = normalizeSentence(sentence);
    const excerpt = truncateText(sentence.trim(), MAX_EXCERPT_CODE_POINTS);
    return rules
      .filter(({ pattern, ignoresNegation }) =>
        [...text.matchAll(pattern)].some((match) => ignoresNegation || !isNegated(match)),
      )
      .map(({ type }) => ({ type, excerpt }));
  });
  return SCAM_SIGN_TYPES.flatMap((type) => signs.find((sign) => sign.type === type) ?? []);
}
