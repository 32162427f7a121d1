import { isFfmpegInstalled } from '@eloba/server/platform/transcoder/ffmpeg';
import {
  createChatRequest,
  createDirectThread,
  createGroupThread,
  sendMessage,
} from '@eloba/server/test/chats';
import { renderWithFfmpeg } from '@eloba/server/test/media-files';
import type { TestMember } from '@eloba/server/test/members';
import { uploadProcessedMedia } from '@eloba/server/test/uploads';
import { type ArtworkScene, renderArtwork } from './artwork';
import type { SeedContext } from './seed-context';

// A hum whose volume rises and falls, so that the waveform looks like speech.
const VOICE_OPTIONS = '-f lavfi -i aevalsrc=sin(1200*t)*sin(2.3*t)*sin(0.9*t+1) -t 9';

async function sendMessages(threadId: string, messages: [TestMember, string][]) {
  for (const [member, text] of messages) await sendMessage(member, threadId, text);
}

async function sendPhoto(
  seed: SeedContext,
  member: TestMember,
  threadId: string,
  scene: ArtworkScene,
) {
  const photo = await renderArtwork(scene, { width: 1200, height: 800 });
  const key = await uploadProcessedMedia(seed, member, photo);
  await sendMessage(member, threadId, key, { type: 'image' });
}

async function seedCityChat({ members: { aysel, gunel, tural, narmin, rashad } }: SeedContext) {
  await sendMessages(String(aysel.account.homeCityId), [
    [tural, 'Salam, həmyerlilər! Berlində yaxşı çay və quru meyvə haradan alırsınız?'],
    [gunel, 'Maybachufer bazarına bax, çərşənbə axşamı və cümə günləri açıq olur.'],
    [narmin, 'Буду в Берлине в конце месяца. Посоветуйте, где поесть кутабы?'],
    [rashad, 'Приходите на нашу встречу, домашние всё равно вкуснее 🙂'],
  ]);
}

async function seedGroupChat(seed: SeedContext) {
  const { aysel, rashad, leyla, gunel } = seed.members;
  const threadId = await createGroupThread(aysel, [rashad, leyla, gunel], 'Novruz süfrəsi');
  const photo = await renderArtwork('novruz', { width: 480, height: 480 });
  await aysel.patch(`/threads/${threadId}`, {
    photoKey: await uploadProcessedMedia(seed, aysel, photo),
  });
  await sendMessages(threadId, [
    [aysel, 'Bu il Novruzu bizdə qeyd edirik. Kim nə gətirir?'],
    [leyla, 'Şəkərbura və paxlava məndən!'],
    [rashad, 'Mən də nar tapmışam, Göyçay narından seçilmir'],
  ]);
  await sendPhoto(seed, rashad, threadId, 'pomegranates');
  await sendMessage(gunel, threadId, 'Köməyə gələrəm, maqqaşım var', { replyToSeq: 2 });
}

async function seedFriendChat(seed: SeedContext) {
  const { aysel, rashad } = seed.members;
  const threadId = await createDirectThread(aysel, rashad);
  await sendMessage(rashad, threadId, 'Salam! Bakıdan qayıtmısan?');
  await sendPhoto(seed, aysel, threadId, 'baku');
  await sendMessage(aysel, threadId, 'Hə, dünən gəldim. Artıq darıxıram', { replyToSeq: 1 });
  if (isFfmpegInstalled()) {
    const key = await uploadProcessedMedia(
      seed,
      rashad,
      await renderWithFfmpeg(VOICE_OPTIONS, 'm4a'),
    );
    await sendMessage(rashad, threadId, key, { type: 'voice' });
  }
  await sendMessage(rashad, threadId, 'Şənbə günü çay içək?');
}

export async function seedChats(seed: SeedContext): Promise<void> {
  const { aysel, leyla, gunel, elnur, narmin, farid } = seed.members;
  await seedCityChat(seed);
  await sendMessages(await createDirectThread(elnur, narmin), [
    [elnur, 'Нармин, салам! Через что ты переводила деньги в Гянджу?'],
    [narmin, 'Каждый раз сравниваю в разделе «Деньги», комиссии меняются.'],
  ]);
  await sendMessages(await createDirectThread(aysel, gunel), [
    [gunel, 'Qeydiyyat üçün vaxt tapa bildin?'],
    [aysel, 'Tapdım, gələn həftəyə. Çox sağ ol!'],
  ]);

  const sharingThreadId = await createDirectThread(aysel, leyla);
  const [post] = (await leyla.get('/feed/trending')).items;
  if (post) await sendMessage(leyla, sharingThreadId, post.id, { type: 'post' });
  await sendMessage(leyla, sharingThreadId, 'Buna bax, lap bizim həyətə oxşayır');

  const request = await createChatRequest(farid, aysel);
  await sendMessage(
    farid,
    request.id,
    'Salam! I move to Berlin in March. May I ask about Neukölln?',
  );
  await seedGroupChat(seed);
  await seedFriendChat(seed);
}
