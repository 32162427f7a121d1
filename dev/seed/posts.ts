import { isFfmpegInstalled } from '@eloba/server/platform/transcoder/ffmpeg';
import { publishPost } from '@eloba/server/test/posts';
import { type ArtworkScene, renderArtwork } from './artwork';
import { renderArtworkVideo } from './artwork-video';
import type { MemberName, SeedContext } from './seed-context';

interface SeedPost {
  author: MemberName;
  caption: string;
  scenes: ArtworkScene[];
  format?: 'video' | 'landscape';
  /** Selects one of the sample tunes. */
  soundIndex?: number;
  /** Posts to the group of the author's home city. */
  isForGroup?: boolean;
  likeCount: number;
  comments?: [author: MemberName, text: string][];
}

const POSTS: SeedPost[] = [
  {
    author: 'farid',
    caption:
      "My grandmother's Quba carpet finally made it to #London. The flat feels like home now. #xalça",
    scenes: ['carpet'],
    likeCount: 4,
    comments: [
      ['leyla', 'How did you ship it? I need to move one too.'],
      ['farid', 'Rolled up as checked luggage.'],
    ],
  },
  {
    author: 'narmin',
    caption: 'Посылка из Гёйчая доехала до Москвы. Весь офис сегодня ест гранаты #нар #осень',
    scenes: ['pomegranates', 'tea'],
    soundIndex: 0,
    likeCount: 5,
    comments: [['elnur', 'Оставьте один для меня!']],
  },
  {
    author: 'elnur',
    caption: 'Дорога в Хыналыг. Скучаю по этим горам #Azərbaycan',
    scenes: ['mountains'],
    format: 'video',
    likeCount: 3,
  },
  {
    author: 'tural',
    caption: 'Şənbə günü Tiergartendə samovar qoyuruq. Armudu stəkanını götür, gəl! #çay',
    scenes: ['tea'],
    format: 'landscape',
    isForGroup: true,
    likeCount: 4,
    comments: [
      ['rashad', 'Mürəbbə məndən.'],
      ['aysel', 'Saat neçədə?'],
      ['tural', 'Üçdə başlayırıq.'],
    ],
  },
  {
    author: 'aysel',
    caption: 'First month in #Berlin: registered, enrolled, and I found a shop that sells qutab.',
    scenes: ['berlin', 'tea'],
    soundIndex: 2,
    likeCount: 5,
    comments: [['gunel', 'Xoş gəlmisən, Aysel!']],
  },
  {
    author: 'sevinj',
    caption: 'Bosfora baxıram, Xəzər yadıma düşür. #İstanbul #Bakı',
    scenes: ['sea'],
    format: 'video',
    likeCount: 6,
  },
  {
    author: 'rashad',
    caption: 'İki ildən sonra evdə bir həftə. #Bakı #Azərbaycan',
    scenes: ['baku', 'sea', 'mountains'],
    soundIndex: 0,
    likeCount: 7,
    comments: [
      ['farid', 'Bulvara məndən salam de.'],
      ['narmin', 'Как же хочется домой!'],
    ],
  },
  {
    author: 'gunel',
    caption:
      'Berlində ilk #Novruz süfrəmiz. Səməni iki həftəyə cücərdi, paxlavanı isə anamla videozəngdə bişirdik.\nGələn il hamınızı gözləyirik! #Berlin',
    scenes: ['novruz', 'pomegranates', 'tea'],
    soundIndex: 1,
    likeCount: 9,
    comments: [
      ['narmin', 'Какая красота! Поделитесь рецептом пахлавы.'],
      ['tural', 'Bayramınız mübarək!'],
      ['farid', 'Saving this for next spring.'],
    ],
  },
];

function renderFile(scene: ArtworkScene, format: SeedPost['format']): Promise<Buffer> {
  if (format === 'video' && isFfmpegInstalled()) return renderArtworkVideo(scene);
  return renderArtwork(scene, format === 'landscape' ? { width: 1280, height: 960 } : undefined);
}

export async function seedPosts(seed: SeedContext): Promise<void> {
  const { members } = seed;
  const { items: sounds } = await members.aysel.get('/sounds');

  for (const post of POSTS) {
    const author = members[post.author];
    const { id } = await publishPost(seed, author, {
      caption: post.caption,
      files: await Promise.all(post.scenes.map((scene) => renderFile(scene, post.format))),
      soundId: post.soundIndex === undefined ? null : sounds[post.soundIndex]?.id,
      groupId: post.isForGroup ? author.account.homeCityId : null,
    });
    const otherMembers = Object.values(members).filter((member) => member !== author);
    for (const member of otherMembers.slice(-post.likeCount)) await member.put(`/posts/${id}/like`);
    for (const [name, text] of post.comments ?? []) {
      await members[name].post(`/posts/${id}/comments`, { text });
    }
  }
}
