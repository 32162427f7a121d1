import { createPdf, uploadCv } from '@eloba/server/test/people';
import { uploadProcessedMedia } from '@eloba/server/test/uploads';
import { type ArtworkScene, renderArtwork } from './artwork';
import type { MemberName, SeedContext } from './seed-context';

interface SeedProfile {
  name: MemberName;
  bio: string;
  skills: string[];
  avatar?: ArtworkScene;
  follows: MemberName[];
}

const PROFILES: SeedProfile[] = [
  {
    name: 'aysel',
    bio: 'Architecture student from Baku, second year in Berlin. Always up for tea and a long walk.',
    skills: ['AutoCAD', 'Illustration', 'German B2'],
    avatar: 'pomegranates',
    follows: ['rashad', 'leyla', 'gunel', 'sevinj', 'elnur'],
  },
  {
    name: 'rashad',
    bio: 'Kreuzberqdə kiçik ailə restoranımız var. Hər bazar günü şah plov bişiririk.',
    skills: ['Aşpazlıq', 'Tədbir təşkili'],
    avatar: 'tea',
    follows: ['aysel', 'leyla', 'tural'],
  },
  {
    name: 'leyla',
    bio: 'Nurse by day, organiser of our Novruz evenings by night. New in town? Write to me.',
    skills: ['First aid', 'Translation', 'Events'],
    avatar: 'novruz',
    follows: ['aysel', 'rashad', 'gunel', 'narmin'],
  },
  {
    name: 'elnur',
    bio: 'Электрик из Гянджи, шестой год в Москве. По выходным футбол и нарды.',
    skills: ['Электромонтаж', 'Ремонт', 'Права B и C'],
    avatar: 'mountains',
    follows: ['narmin', 'rashad', 'aysel'],
  },
  {
    name: 'moderator',
    bio: 'İcma moderatoru. Bakıdan salamlar!',
    skills: [],
    avatar: 'baku',
    follows: ['leyla'],
  },
  {
    name: 'gunel',
    bio: 'Xalça naxışları çəkirəm, uşaqlara Azərbaycan dili öyrədirəm.',
    skills: ['Qrafik dizayn', 'Müəllimlik'],
    avatar: 'carpet',
    follows: ['aysel', 'leyla', 'sevinj'],
  },
  {
    name: 'tural',
    bio: 'Backend developer. I play the tar badly but often.',
    skills: ['TypeScript', 'PostgreSQL'],
    avatar: 'berlin',
    follows: ['aysel', 'rashad', 'farid'],
  },
  {
    name: 'sevinj',
    bio: 'Lənkəranlıyam, İstanbulda tibb oxuyuram. Dənizsiz yaşaya bilmirəm.',
    skills: ['Fotoqrafiya', 'Türk dili'],
    avatar: 'sea',
    follows: ['aysel', 'gunel'],
  },
  {
    name: 'farid',
    bio: 'Accountant in London. Happy to explain your first tax return.',
    skills: ['Bookkeeping', 'Excel'],
    follows: ['tural', 'leyla'],
  },
  {
    name: 'narmin',
    bio: 'Пеку пахлаву и шекербуру на заказ по бабушкиным рецептам из Шеки.',
    skills: ['Выпечка'],
    follows: ['elnur', 'rashad'],
  },
];

const AVATAR_SIZE = { width: 320, height: 320 };

export async function seedPeople(seed: SeedContext): Promise<void> {
  const { members } = seed;
  for (const { name, bio, skills, avatar, follows } of PROFILES) {
    const member = members[name];
    const photo = avatar && (await renderArtwork(avatar, AVATAR_SIZE));
    const avatarKey = photo && (await uploadProcessedMedia(seed, member, photo));
    await member.patch('/me', { bio, skills, avatarKey });
    for (const followee of follows) await member.put(`/users/${members[followee].id}/follow`);
  }
  await uploadCv(seed, members.aysel, await createPdf('Aysel Mammadova\nArchitecture student'));
  await members.tural.patch('/me', { cvUrl: 'https://example.com/tural', isCvPublic: true });
}
