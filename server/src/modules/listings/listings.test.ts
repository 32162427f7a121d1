import { beforeEach, describe, expect, it } from 'vitest';
import { createJob, createListing } from '../../../test/listings';
import { listItemIds } from '../../../test/lists';
import { createPhoto } from '../../../test/media-files';
import { uploadProcessedMedia } from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();
let poster, reader;

beforeEach(async () => {
  poster = await server.createMember({ displayName: 'Leyla Poster' });
  reader = await server.createMember();
});

const uploadPhoto = async (member = poster) =>
  uploadProcessedMedia(server, member, await createPhoto());
const getStatus = async (client, url) => (await client.request('GET', url)).status;

describe('creating', () => {
  it.each([
    ['housing', 'flatshare', 'live'],
    ['classified', 'other', 'live'],
    ['job', 'other', 'pending'],
  ])('starts a %s listing (%s) as %s, whatever status is sent', async (kind, category, status) => {
    expect(await createListing(poster, { kind, category, status: 'live' })).toMatchObject({
      status,
    });
  });

  it('stores only the details of its kind', async () => {
    const listing = await createListing(poster, { rooms: 2, deposit: 1800.5, condition: 'new' });
    expect(listing).toMatchObject({ rooms: 2, deposit: 1800.5, condition: null });
  });

  it('returns the first listing for a repeated clientId', async () => {
    const sendRequest = () => createListing(poster, { clientId: 'draft-1' });
    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
    expect(second.id).toBe(first.id);
  });

  it.each([
    ['category', { category: 'electronics' }],
    ['title', { title: '  ' }],
    ['price', { price: -1 }],
    ['currency', { currency: undefined }],
    ['cityId', { cityId: crypto.randomUUID() }],
    ['availableFrom', { availableFrom: '2027-02-30' }],
    ['photos', { photos: Array(11).fill('a'.repeat(32)) }],
  ])('names the invalid field %s', async (name, fields) => {
    await expect(createListing(poster, fields)).rejects.toHaveProperty(['fields', name]);
  });
});

describe('editing', () => {
  it('keeps the fields that the request omits', async () => {
    const listing = await createListing(poster, { rooms: 2, photos: [await uploadPhoto()] });
    expect(await poster.patch(`/listings/${listing.id}`, { price: 850 })).toEqual({
      ...listing,
      price: 850,
      revision: 2,
    });
  });

  it.each([
    ['PATCH', '', { title: 'Mine now' }],
    ['POST', '/relist', undefined],
    ['DELETE', '', undefined],
  ])('refuses %s%s from another member', async (method, suffix, body) => {
    const { id } = await createListing(poster);
    expect((await reader.request(method, `/listings/${id}${suffix}`, body)).status).toBe(403);
  });
});

describe('photos', () => {
  it("refuses another member's upload", async () => {
    const photos = [await uploadPhoto(reader)];
    await expect(createListing(poster, { photos })).rejects.toMatchObject({ status: 404 });
  });

  it('shows those of a pending job to its poster and moderators only', async () => {
    const { media } = await createJob(poster, { photos: [await uploadPhoto()] });
    const clients = [poster, await server.createMember({ role: 'moderator' }), reader];
    const statuses = await Promise.all(clients.map((client) => getStatus(client, media[0].url)));
    expect(statuses).toEqual([200, 200, 404]);
  });

  it('deletes a photo that an edit drops', async () => {
    const photos = [await uploadPhoto(), await uploadPhoto()];
    const { id, media } = await createListing(poster, { photos });
    await poster.patch(`/listings/${id}`, { photos: [photos[1]] });
    expect(await Promise.all(media.map(({ url }) => getStatus(poster, url)))).toEqual([404, 200]);
  });

  it('deletes them with the listing', async () => {
    const { id, media } = await createListing(poster, { photos: [await uploadPhoto()] });
    await poster.delete(`/listings/${id}`);
    expect(await getStatus(poster, media[0].url)).toBe(404);
  });
});

describe('saving', () => {
  it('lists a saved listing for that member only', async () => {
    const { id } = await createListing(poster);
    await reader.put(`/listings/${id}/save`);
    expect(await listItemIds(reader, '/me/saved-listings')).toEqual([id]);
    expect(await listItemIds(poster, '/me/saved-listings')).toEqual([]);
  });

  it('can be undone', async () => {
    const { id } = await createListing(poster);
    await reader.put(`/listings/${id}/save`);
    await reader.delete(`/listings/${id}/save`);
    expect(await reader.get(`/listings/${id}`)).toMatchObject({ isSaved: false });
  });
});

describe('the shared page', () => {
  it("escapes the poster's text", async () => {
    const { shareUrl } = await createListing(poster, { title: '<b>Flat</b>' });
    expect(await server.anonymous.get(shareUrl)).toContain('<h1>&lt;b&gt;Flat&lt;/b&gt;</h1>');
  });

  it('does not name the poster', async () => {
    const { shareUrl } = await createListing(poster);
    expect(await server.anonymous.get(shareUrl)).not.toContain('Leyla');
  });

  it('warns about a scam sign', async () => {
    const { shareUrl } = await createListing(poster, { description: 'Залог до просмотра.' });
    expect(await server.anonymous.get(shareUrl)).toContain('sign of a scam');
  });

  it('does not show a pending job', async () => {
    const { shareUrl } = await createJob(poster);
    expect(await getStatus(server.anonymous, shareUrl)).toBe(404);
  });
});

describe('the account', () => {
  it('exports its listings', async () => {
    const { title } = await createListing(poster);
    expect(JSON.stringify(await poster.get('/me/export'))).toContain(title);
  });

  it('loses its listings when it is deleted', async () => {
    const { id } = await createListing(poster);
    await reader.put(`/listings/${id}/save`);
    await poster.delete('/me');
    expect(await getStatus(reader, `/listings/${id}`)).toBe(404);
  });
});
