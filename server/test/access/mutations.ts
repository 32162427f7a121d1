import fc from 'fast-check';
import { encodeCursor } from '../../src/platform/pagination';
import type { RequestInput } from './requests';

export interface Mutation {
  path: string[];
  value: unknown;
}

const UNKNOWN_ID = '11111111-1111-4111-8111-111111111111';
const VALID_TIME = '2030-01-01T00:00:00.000Z';

const TEXTS = ['', 'a\0b', 'a\ud800', `%_\\'"<\r\n\u0001{😀`, 'ə'.repeat(900)];
const NUMBERS = [-1, 0.5, Number.MIN_VALUE, 2 ** 31 - 1, 2 ** 31, Number.MAX_VALUE];
const DATES = [
  '0000-01-01',
  '2100-02-30',
  '0000-01-01T00:00:00Z',
  '1000-01-01T00:00',
  '2999-12-31T23:59:59.999999-23:59',
  '9999-12-31T23:59:59Z',
  '+275760-09-13T00:00:00Z',
];
/** One or more for each form of sort key that a list uses. */
const CURSORS = [
  ['0000-01-01T00:00:00Z', UNKNOWN_ID],
  [`9999-12-31T23:59:59.${'9'.repeat(200)}Z`, UNKNOWN_ID],
  [VALID_TIME, 'a\0'],
  [UNKNOWN_ID],
  [Number.MAX_SAFE_INTEGER],
  [2 ** 31, 'tag'],
  [1, 'a\0'],
  ['a\0', 'USD'],
  ['0'.repeat(64), 1],
  [Number.MIN_VALUE, UNKNOWN_ID],
  [Number.MAX_VALUE, VALID_TIME, UNKNOWN_ID],
].map(encodeCursor);

export const malformedValueArbitrary = fc.oneof(
  fc.constantFrom<unknown>(undefined, null, true, [], {}, [null], { toString: 1, length: 1e9 }),
  fc.constantFrom<unknown>(...TEXTS, ...NUMBERS, ...DATES, 'x'.repeat(10_000)),
  fc.jsonValue({ stringUnit: 'binary', maxDepth: 3 }),
  fc.uint8Array(),
);

/** Values of the field's own type, which are the likeliest to pass validation and reach a query. */
function listEdgeValues({ path, value }: Mutation): unknown[] {
  if (path.at(-1) === 'cursor') return CURSORS;
  if (typeof value === 'number') return NUMBERS;
  if (Array.isArray(value)) return [[], [...value, ...value], Array(1000).fill(value[0])];
  if (typeof value !== 'string') return [];
  if (/^[\da-f-]{36}$/.test(value)) return [UNKNOWN_ID, 'a\0'];
  if (/^[\da-f]{32}$/.test(value)) return ['0'.repeat(32), 'a\0'];
  return /^\d{4}-\d\d-\d\d/.test(value) ? DATES : TEXTS;
}

function listNestedFields(value: unknown, path: string[]): Mutation[] {
  const entries = value && typeof value === 'object' ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [
    { path: [...path, key], value: child },
    ...listNestedFields(child, [...path, key]),
  ]);
}

/** Lists the body, and each field of the body, path, query and headers, with its valid value. */
export function listFields({ params, query, headers, body }: RequestInput): Mutation[] {
  return listNestedFields({ params, query, headers, body }, []).filter(
    ({ path, value }) => path.length > 1 || (value !== undefined && value === body),
  );
}

export function listEdgeMutations(fields: Mutation[]): Mutation[] {
  return fields.flatMap((field) => listEdgeValues(field).map((value) => ({ ...field, value })));
}

export function applyMutation(
  target: object,
  { path: [key = '', ...rest], value }: Mutation,
): object {
  const child =
    rest.length > 0 ? applyMutation(Reflect.get(target, key), { path: rest, value }) : value;
  return Object.assign(Array.isArray(target) ? [...target] : { ...target }, { [key]: child });
}
