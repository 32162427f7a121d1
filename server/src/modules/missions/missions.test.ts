import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { useTestServer } from '../../../test/use-test-server';
import { loadMissions, readReferenceMissions } from './missions.reference';
import { missions } from './missions.tables';

const server = useTestServer();

const NEW_MISSION = { countryCode: 'DE', city: 'Munich', type: 'consulate', lat: 48.1, lng: 11.6 };

let moderator;

beforeAll(async () => {
  moderator = await server.createMember({ role: 'moderator' });
});

async function searchMissions(query) {
  return (await server.anonymous.get(`/missions?q=${encodeURIComponent(query)}`)).items;
}

const createMission = (overrides) => moderator.post('/missions', { ...NEW_MISSION, ...overrides });

describe('the public directory', () => {
  it('pages through every shipped entry once', async () => {
    const firstPage = await server.anonymous.get('/missions?limit=50');
    const secondPage = await server.anonymous.get(
      `/missions?limit=50&cursor=${firstPage.nextCursor}`,
    );
    const listIds = (items) => items.map(({ id }) => id).sort();
    expect(listIds([...firstPage.items, ...secondPage.items])).toEqual(
      listIds(await readReferenceMissions()),
    );
  });

  it.each([
    ['Almaniya', 'Berlin'],
    ['ГЕРМАНИЯ', 'Berlin'],
    ['москва', 'Moscow'],
    ['İstanbul', 'Istanbul'],
    ['Turkey', 'Ankara'],
    ['США', 'Washington'],
    ['Подгорица', 'Podgorica'],
  ])('finds %s', async (query, city) => {
    expect(await searchMissions(query)).toContainEqual(expect.objectContaining({ city }));
  });

  it('returns null for details that no source gave', async () => {
    expect(await searchMissions('Yekaterinburg')).toMatchObject([
      { phone: null, emergencyPhone: null, hours: null, updatedAt: null, checkedAt: null },
    ]);
  });
});

describe('editing', () => {
  it.each(['POST', 'PATCH', 'DELETE'])('refuses %s from a member', async (method) => {
    const [{ id }] = await searchMissions('Berlin');
    const member = await server.createMember();
    const path = method === 'POST' ? '/missions' : `/missions/${id}`;
    expect(await member.request(method, path, NEW_MISSION)).toMatchObject({ status: 403 });
  });

  it.each(['030 23125-017', '0049 (30) 23125017', '+49 (0)30 23125 017'])(
    'stores the phone %s in E.164',
    async (phone) => {
      expect(await createMission({ phone })).toMatchObject({ phone: '+493023125017' });
    },
  );

  it.each([
    ['phone', '+49 1', 'invalid_phone'],
    ['emergencyPhone', 'call us', 'invalid_phone'],
    ['website', 'javascript:alert(1)', 'invalid_website'],
    ['email', 'nobody', 'invalid'],
  ])('refuses %s %j', async (fieldName, value, code) => {
    await expect(createMission({ [fieldName]: value })).rejects.toMatchObject({
      fields: { [fieldName]: code },
    });
  });

  it('takes missing city spellings from the city list', async () => {
    expect((await createMission()).cityNames.ru).toBe('Мюнхен');
  });

  it('returns the first entry for a repeated clientId', async () => {
    const { id } = await createMission({ clientId: 'retry' });
    expect(await createMission({ clientId: 'retry' })).toMatchObject({ id });
  });

  it('changes nothing else when an entry is marked as checked', async () => {
    const [mission] = await searchMissions('Prague');
    const checkedMission = await moderator.patch(`/missions/${mission.id}`, { isChecked: true });
    expect(checkedMission).toEqual({ ...mission, checkedAt: expect.any(String) });
  });

  it('clears the check when details change without a new one', async () => {
    const { id } = await createMission({ isChecked: true });
    expect(await moderator.patch(`/missions/${id}`, { hours: 'Mon' })).toMatchObject({
      checkedAt: null,
    });
  });

  it('accepts the details of every shipped entry', async () => {
    for (const { phone, email, website } of await readReferenceMissions()) {
      expect(await createMission({ phone, email, website })).toMatchObject({
        phone,
        email,
        website,
      });
    }
  });
});

describe('a restart', () => {
  it("keeps a moderator's edit", async () => {
    const [{ id }] = await searchMissions('London');
    const editedMission = await moderator.patch(`/missions/${id}`, { phone: null, hours: 'Mon' });
    await loadMissions(server.context);
    expect(await searchMissions('London')).toEqual([editedMission]);
  });

  it('does not restore a deleted entry', async () => {
    const [{ id }] = await searchMissions('Madrid');
    await moderator.delete(`/missions/${id}`);
    await loadMissions(server.context);
    expect(await searchMissions('Madrid')).toEqual([]);
  });

  it('updates an entry that an earlier release loaded', async () => {
    const [mission] = await searchMissions('Warsaw');
    await server.context.db
      .update(missions)
      .set({ phone: null })
      .where(eq(missions.id, mission.id));
    await loadMissions(server.context);
    expect(await searchMissions('Warsaw')).toEqual([mission]);
  });
});
