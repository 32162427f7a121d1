import { MISSION_INPUT, PROVIDER_INPUT } from '../fixture';
import {
  type AccessRow,
  buildItemInput,
  buildListInput,
  CLIENT_ID,
  MEMBERS,
  MODERATOR,
  PUBLIC,
} from '../policies';

const MISSION_FIELDS = {
  ...MISSION_INPUT,
  cityAz: 'Bonn',
  phone: '+49 30 23125017',
  email: 'mission@example.com',
  website: 'https://example.com',
  hours: '9-17',
};
const PROVIDER_FIELDS = { ...PROVIDER_INPUT, provider: 'Other Transfers' };

export const DIRECTORY_ROWS: AccessRow[] = [
  ['GET /missions', PUBLIC, ({ mission }) => buildListInput(mission.id, { q: 'Bonn' })],
  ['POST /missions', MODERATOR, () => ({ body: { ...MISSION_FIELDS, ...CLIENT_ID } })],
  ['PATCH /missions/:id', MODERATOR, ({ mission }) => buildItemInput(mission.id, MISSION_FIELDS)],
  ['DELETE /missions/:id', MODERATOR, ({ mission }) => buildItemInput(mission.id)],

  ['GET /rates', MEMBERS, () => ({ query: { base: 'EUR' } })],
  ['GET /rates/history', MEMBERS, () => ({ query: { pair: 'USD-AZN', days: 30 } })],
  ['PUT /rates', MODERATOR, () => ({ body: { base: 'USD', rate: 1.7, sourceName: 'Test' } })],
  ['GET /providers', MEMBERS, ({ provider }) => buildListInput(provider.id)],
  ['POST /providers', MODERATOR, () => ({ body: { ...PROVIDER_FIELDS, ...CLIENT_ID } })],
  [
    'PATCH /providers/:id',
    MODERATOR,
    ({ provider }) => buildItemInput(provider.id, PROVIDER_FIELDS),
  ],
  ['DELETE /providers/:id', MODERATOR, ({ provider }) => buildItemInput(provider.id)],
];
