import { foldSearchText } from '@eloba/contract/search';
import { beforeAll, describe, expect, it } from 'vitest';
import { createGroupMember } from '../../../test/groups';
import { listAllIds } from '../../../test/lists';
import { createMembers } from '../../../test/people';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();

describe('search', () => {
  it.each(['Mammadov', 'Memmedov', 'Мамедов', 'MƏMMƏDOV tural'])(
    'finds Məmmədov by %s',
    async (query) => {
      const member = await server.createMember({ displayName: 'Tural Məmmədov', city: 'London' });
      expect(await listAllIds(await server.createMember(), `/users?q=${query}`)).toContain(
        member.id,
      );
    },
  );

  it('finds nobody by their sign-in address', async () => {
    const [member, viewer] = await createMembers(server, 2);
    expect(await listAllIds(viewer, `/users?q=${member.address}`)).toEqual([]);
  });

  it('treats a wildcard as text', async () => {
    expect(await listAllIds(await server.createMember(), '/users?q=%25')).toEqual([]);
  });

  it('suggests each other member of the city once across pages', async () => {
    const [viewer, ...others] = await Promise.all(
      [1, 2, 3, 4].map(() => server.createMember({ city: 'Paris' })),
    );
    expect((await listAllIds(viewer, '/users?limit=2')).sort()).toEqual(
      others.map(({ id }) => id).sort(),
    );
  });

  it('does not suggest a member who hides their city', async () => {
    const member = await server.createMember({ city: 'Rome' });
    await member.patch('/me', { showsCity: false });
    expect(await listAllIds(await server.createMember({ city: 'Rome' }), '/users')).toEqual([]);
  });
});

describe('ranking', () => {
  const PREFIX_NAMES = ['Əli', 'Ali Əliyev', 'Alina', 'Zaur Əli', 'Тимур Алиев'];
  const OTHER_NAMES = ['Vəliyev', 'Vitali', 'Anar Ali Bəy'];
  const namesById = new Map<string, string>();
  let viewer;

  beforeAll(async () => {
    viewer = await createGroupMember(server, { city: 'Vienna' });
    for (const displayName of [...OTHER_NAMES, ...PREFIX_NAMES]) {
      namesById.set(
        (await createGroupMember(server, { displayName, city: 'Vienna' })).id,
        displayName,
      );
    }
  });

  describe.each(['/users', '/groups/:id/members'])('of %s', (route) => {
    async function searchNames(query: string, limit: number) {
      const path = `${route.replace(':id', viewer.groupId)}?q=${query}&limit=${limit}`;
      return (await listAllIds(viewer, path)).map((id) => namesById.get(id));
    }

    it.each([1, 2, 20])(
      'puts the exact name, then name prefixes, then last name prefixes first in pages of %i',
      async (limit) => {
        const names = await searchNames('Ali', limit);
        expect(names.slice(0, PREFIX_NAMES.length)).toEqual(PREFIX_NAMES);
      },
    );

    it.each(['Ali', 'li', 'aliyev ali', 'ali zaur'])(
      'lists each name that has every word of %j once',
      async (query) => {
        const words = foldSearchText(query).split(' ');
        const expectedNames = [...namesById.values()].filter((name) =>
          words.every((word) => foldSearchText(name).includes(word)),
        );
        expect((await searchNames(query, 2)).sort()).toEqual(expectedNames.sort());
      },
    );
  });

  it('pages past a name whose search text is longer than a cursor', async () => {
    const displayName = `Zzyx${'🧑‍🤝‍🧑'.repeat(36)}`;
    await Promise.all([1, 2].map(() => server.createMember({ displayName })));
    expect(await listAllIds(viewer, '/users?q=zzyx&limit=1')).toHaveLength(2);
  });

  it("refuses another query's cursor", async () => {
    const { nextCursor } = await viewer.get('/users?q=ali&limit=1');
    await expect(viewer.get(`/users?q=zaur&cursor=${nextCursor}`)).rejects.toMatchObject({
      code: 'invalid_cursor',
    });
  });
});
