import type { ScamSign } from '@eloba/contract/listings';

interface ScamRule {
  type: ScamSign['type'];
  /** Regular expressions for a lower-case sentence without Azerbaijani diacritics. */
  patterns: string[];
  /** The wording is ordinary outside job listings, such as a course's registration fee. */
  isJobOnly?: boolean;
  /** The wording is negative by itself, so `NEGATION_PATTERNS` do not cancel it. */
  ignoresNegation?: boolean;
}

/** Any word ending. */
const SUFFIX = String.raw`\p{L}*`;
/** A space, or a few words of the same clause. */
const GAP = '(?:(?=[ :])(?:(?! [-–—] )[^,]){1,45})? ';

const DEPOSIT_EN =
  '(?:deposits?|prepayment|payment|money|booking fee|(?:pay|send|transfer) .{0,20}rent)';
const VIEWING_EN = '(?:viewings?|view|visit|visiting|see|seeing|showing|show)';
const DEPOSIT_AZ = `(?:beh|behi|behden|(?:depozit|avans|odenis)${SUFFIX}|pul|pulu)`;
const BEFORE_VIEWING_AZ =
  '(?:(?:baxis|baxmaq|gormek)d[ae]n (?:evvel|once|qabaq)|(?:baxma|gorme)(?:z|mis)?d[ae]n)';
const DEPOSIT_RU = `(?:залог|задат|предоплат|депозит|аванс|оплат|деньг)${SUFFIX}`;
const VIEWING_RU = `(?:просмотр|осмотр|показ|покаж)${SUFFIX}`;

// "Əmək haqqı" is a wage.
const FEE_AZ = `(?:(?<!emek )haqq(?:i|ini)?|pul|(?:odenis|rusum|komissiya|odemeli|odeyin)${SUFFIX})`;
const FEE_RU = `(?:плат|оплат|заплат|взнос|комисси|сбор)${SUFFIX}`;

// "Технический паспорт" is a vehicle's registration document.
const PASSPORT_RU = `(?<!технический )(?:загран)?паспорт(?:а|ов)?`;
const HANDOVER_RU = `(?:сдать|сдайте|отдать|отда[ею]|отдайте|остави|оставля|оставьте|забира|забер|изыма)${SUFFIX}`;

export const SCAM_RULES: ScamRule[] = [
  {
    type: 'depositBeforeViewing',
    patterns: [
      `${DEPOSIT_EN}${GAP}(?:before|prior to|to book|to reserve|to arrange)(?: \\w+){0,3} ${VIEWING_EN}`,
      `before(?: \\w+){0,3} ${VIEWING_EN}.{0,30} (?:send|pay|transfer|wire)${GAP}${DEPOSIT_EN}`,
      `viewings?${GAP}(?:after|once)${GAP}${DEPOSIT_EN}`,
      `${BEFORE_VIEWING_AZ}${GAP}${DEPOSIT_AZ}`,
      `${DEPOSIT_AZ}${GAP}${BEFORE_VIEWING_AZ}`,
      `baxis${GAP}${DEPOSIT_AZ}${GAP}sonra`,
      `${DEPOSIT_RU}${GAP}(?:до|перед) ${VIEWING_RU}`,
      `(?:до|перед) ${VIEWING_RU}${GAP}${DEPOSIT_RU}`,
      `${VIEWING_RU}${GAP}после${GAP}${DEPOSIT_RU}`,
    ],
  },
  {
    type: 'depositBeforeViewing',
    ignoresNegation: true,
    patterns: [
      `no viewings?${GAP}(?:without|until|before)${GAP}${DEPOSIT_EN}`,
      `(?:behsiz|depozitsiz|${DEPOSIT_AZ} olmadan)${GAP}(?:gosterilmir|gostermiri?k?|baxis yoxdur)`,
      `без ${DEPOSIT_RU}${GAP}(?:не ${VIEWING_RU}|${VIEWING_RU} нет)`,
    ],
  },
  {
    type: 'recruitmentFee',
    patterns: [
      '(?:recruitment|recruiting|placement|hiring|employment) (?:fees?|charges?)',
      `pay${GAP}to (?:get|secure|start) (?:the|this|a|your) (?:job|position)`,
      `ise (?:duzel|qebul|gotur)${SUFFIX}${GAP}${FEE_AZ}`,
      `${FEE_RU}${GAP}за (?:трудоустройство|вакансию|устройство на работу)`,
      'трудоустройство платное|платное трудоустройство',
    ],
  },
  {
    type: 'recruitmentFee',
    isJobOnly: true,
    patterns: [
      '(?:registration|application|processing|training|agency|joining|upfront) (?:fees?|charges?)',
      `(?:qeydiyyat|senedlesme|telim|vasitecilik)(?: ucun${GAP}| )${FEE_AZ}`,
      `(?:вступительн|регистрационн|организационн)${SUFFIX} (?:взнос|сбор)${SUFFIX}`,
      `${FEE_RU}${GAP}за (?:оформление|регистрацию|анкету)`,
    ],
  },
  {
    type: 'passportHandover',
    patterns: [
      '(?:hand(?:ing)? (?:over|in)|surrender|leave your|give us|give me)(?: your| their| the| original)* passports?',
      'hand(?: your| their| the| original)* passports? (?:over|in|to)',
      '(?:we|employer|company|agency|landlord|owner|manager)(?: will)? (?:keep|hold|take|retain|collect)s?(?: your| their| the| original)* passports?',
      `passports?${GAP}(?:kept|held|retained|collected|handed over|(?:stays?|remains?) with (?:us|me|the))`,
      `pasport${SUFFIX}(?! ucun)${GAP}(?:tehvil|girov|(?:bizde|ofisde|sirketde|isegoturende) (?:qal|saxla)|goturul)${SUFFIX}`,
      `${HANDOVER_RU}(?: нам| мне| работодателю| свой| ваш| оригинал)* ${PASSPORT_RU}`,
      `${PASSPORT_RU}${GAP}(?:${HANDOVER_RU}|сда[ею]тся|в залог|(?:хран|оста)${SUFFIX} (?:у (?:нас|работодателя|хозяина)|в офисе))`,
    ],
  },
];

/** Wording that makes a matching clause harmless, as in "no deposit before viewing". */
export const NEGATION_PATTERNS = [
  'no|not|never|none|without|zero|dont|doesnt|wont|isnt|(?:is|are) free|free of|beware|copy',
  `(?:call|write|text|message|ask)(?: me| us)? before|(?:evvel|once) (?:zeng|yazin)|${SUFFIX}(?:звоните|пишите) (?:до|перед)`,
  '(?:we|employer|company) (?:pay|cover)s?|(?:paid|covered) by (?:us|the employer|the company)',
  `(?:olun|edil|et|al|alin|iste|istenil|gotur|goturul|saxla|saxlanil|qal|ver|veril|gonder|ode|odenil|tutul|kocur)m(?:[iu]r|[ae]yin|[ae]y[ae]c)${SUFFIX}`,
  `(?:yox|deyil|pulsuz|odenissiz|behsiz|depozitsiz|suret)${SUFFIX}`,
  `не|нет|без|(?:никак|никогда|бесплатн|копи|ксерокопи)${SUFFIX}|за счет (?:компании|работодателя)`,
];
