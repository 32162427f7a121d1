import { PDFDict, PDFDocument, PDFRawStream, PDFString } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createPhoto } from '../../../test/media-files';
import { createMembers, uploadCv } from '../../../test/people';
import { uploadProcessedMedia } from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';
import { setUserBanned } from './people.account';

const server = useTestServer();

async function setAvatar(member) {
  const avatarKey = await uploadProcessedMedia(server, member, await createPhoto());
  return (await member.patch('/me', { avatarKey })).avatarUrl;
}

describe('profiles', () => {
  it('shows the bio and skills that the owner saved', async () => {
    const [owner, viewer] = await createMembers(server, 2);
    await owner.patch('/me', { bio: ' Salam 🇦🇿 ', skills: ['Excel', 'excel', 'Tar'] });
    expect(await viewer.get(`/users/${owner.id}`)).toMatchObject({
      bio: 'Salam 🇦🇿',
      skills: ['Excel', 'Tar'],
    });
  });

  it('holds no sign-in address', async () => {
    const [owner, viewer] = await createMembers(server, 2);
    const bodies = [await viewer.get(`/users/${owner.id}`), await viewer.get('/users')];
    expect(JSON.stringify(bodies)).not.toContain(owner.address);
  });

  it('hides the city on request', async () => {
    const [owner, viewer] = await createMembers(server, 2);
    await owner.patch('/me', { showsCity: false });
    expect((await viewer.get(`/users/${owner.id}`)).homeCity).toBeNull();
  });

  it('hides a banned member', async () => {
    const [owner, viewer] = await createMembers(server, 2);
    await setUserBanned(server.context, owner.id, true);
    await expect(viewer.get(`/users/${owner.id}`)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('ignores fields that a member may not set', async () => {
    const member = await server.createMember();
    expect(await member.patch('/me', { role: 'moderator', bio: 'x' })).toMatchObject({
      role: 'member',
    });
  });

  it('serves only the latest avatar', async () => {
    const member = await server.createMember();
    const urls = [await setAvatar(member), await setAvatar(member)];
    const responses = await Promise.all(urls.map((url) => server.anonymous.request('GET', url)));
    expect(responses.map(({ status }) => status)).toEqual([404, 200]);
  });

  it("refuses another member's upload as an avatar", async () => {
    const [owner, other] = await createMembers(server, 2);
    const avatarKey = await uploadProcessedMedia(server, owner, await createPhoto());
    await expect(other.patch('/me', { avatarKey })).rejects.toMatchObject({
      code: 'upload_expired',
    });
  });
});

describe('CV', () => {
  it('adds the scheme to a typed link', async () => {
    const member = await server.createMember();
    expect((await member.patch('/me', { cvUrl: ' example.com/cv ' })).cvUrl).toBe(
      'https://example.com/cv',
    );
  });

  it.each(['javascript:alert(1)', 'eloba://settings', 'my cv', 'https://a.example@b.example'])(
    'refuses the link %s',
    async (cvUrl) => {
      const member = await server.createMember();
      await expect(member.patch('/me', { cvUrl })).rejects.toMatchObject({
        fields: { cvUrl: 'invalid_cv_link' },
      });
    },
  );

  it('is hidden from other members by default', async () => {
    const [owner, viewer] = await createMembers(server, 2);
    await owner.patch('/me', { cvUrl: 'https://example.com/cv' });
    expect((await viewer.get(`/users/${owner.id}`)).cvUrl).toBeNull();
  });

  it('refuses the file to other members by default', async () => {
    const [owner, viewer] = await createMembers(server, 2);
    expect((await viewer.request('GET', await uploadCv(server, owner))).status).toBe(404);
  });

  it('serves a public file to other members', async () => {
    const [owner, viewer] = await createMembers(server, 2);
    await uploadCv(server, owner);
    await owner.patch('/me', { isCvPublic: true });
    const { cvUrl } = await viewer.get(`/users/${owner.id}`);
    expect((await viewer.request('GET', cvUrl)).status).toBe(200);
  });

  it('refuses a public file to signed-out and blocked callers', async () => {
    const [owner, blocked] = await createMembers(server, 2);
    const url = await uploadCv(server, owner);
    await owner.patch('/me', { isCvPublic: true });
    await owner.put(`/users/${blocked.id}/block`);
    expect((await server.anonymous.request('GET', url)).status).toBe(404);
    expect((await blocked.request('GET', url)).status).toBe(404);
  });

  it('deletes the file when a link replaces it', async () => {
    const owner = await server.createMember();
    const url = await uploadCv(server, owner);
    await owner.patch('/me', { cvUrl: 'https://example.com/cv' });
    expect((await owner.request('GET', url)).status).toBe(404);
  });

  it('refuses a damaged PDF', async () => {
    const upload = uploadCv(
      server,
      await server.createMember(),
      Buffer.from('%PDF-1.7\ntruncated'),
    );
    await expect(upload).rejects.toMatchObject({ code: 'media_unsupported' });
  });
});

describe('served PDF', () => {
  const DEVICE_NAME = 'PrivatePhone9';

  async function fetchServedObjects() {
    const photo = await sharp(await createPhoto())
      .withExif({ IFD0: { Model: DEVICE_NAME } })
      .toBuffer();
    const source = await PDFDocument.create();
    source.setCreator(DEVICE_NAME);
    const page = source.addPage();
    page.drawImage(await source.embedJpg(new Uint8Array(photo)));
    const xmpPacket = source.context.register(source.context.stream(DEVICE_NAME));
    page.node.set(source.context.obj('Metadata'), xmpPacket);
    const annotation = { Subtype: 'Text', Rect: [0, 0, 9, 9], T: PDFString.of(DEVICE_NAME) };
    page.node.addAnnot(source.context.register(source.context.obj(annotation)));

    const owner = await server.createMember();
    const { bytes } = await owner.request(
      'GET',
      await uploadCv(server, owner, await source.save()),
    );
    const document = await PDFDocument.load(bytes, { updateMetadata: false });
    const streams = document.context
      .enumerateIndirectObjects()
      .map(([, object]) => object)
      .filter((object) => object instanceof PDFRawStream);
    return { document, streams };
  }

  it('has no document information', async () => {
    const { document } = await fetchServedObjects();
    expect(document.getCreator()).toBeUndefined();
  });

  it('has no EXIF or XMP data', async () => {
    const { streams } = await fetchServedObjects();
    expect(streams.map((stream) => stream.getContentsString()).join()).not.toContain(DEVICE_NAME);
  });

  it('keeps an annotation without its author', async () => {
    const { document } = await fetchServedObjects();
    const annotation = document.getPage(0).node.Annots()?.lookup(0, PDFDict);
    expect(annotation?.keys().map(String)).toEqual(['/Subtype', '/Rect']);
  });

  it('keeps a decodable photo', async () => {
    const { streams } = await fetchServedObjects();
    const photo = streams.find((stream) => String(stream.dict).includes('/DCTDecode'));
    const { info } = await sharp(photo.contents).raw().toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 400, height: 300 });
  });
});
