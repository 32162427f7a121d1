import { DAY_MS } from '@eloba/contract/durations';
import type { CreateEventInput } from '@eloba/contract/events';
import { uploadProcessedMedia } from '@eloba/server/test/uploads';
import { type ArtworkScene, renderArtwork } from './artwork';
import type { MemberName, SeedContext } from './seed-context';

interface SeedEvent extends Pick<
  CreateEventInput,
  'title' | 'kind' | 'description' | 'venue' | 'capacity'
> {
  /** The event takes place in this member's home city. */
  organizerName: MemberName;
  attendeeNames: MemberName[];
  daysAhead: number;
  hours: [start: string, end?: string];
  coverScene?: ArtworkScene;
}

const COVER_SIZE = { width: 1200, height: 600 };

const SEED_EVENTS: SeedEvent[] = [
  {
    title: 'Muğam və caz axşamı',
    kind: 'cultural',
    description:
      'Tar, kamança və piano bir səhnədə. Konsertdən sonra çay süfrəsi olacaq. Giriş pulsuzdur, uşaqlarla gəlmək olar.',
    venue: 'Kulturhaus Lindenhof, Kreuzberg',
    capacity: 12,
    organizerName: 'gunel',
    attendeeNames: ['gunel', 'aysel', 'leyla', 'tural', 'rashad', 'farid', 'sevinj'],
    daysAhead: 3,
    hours: ['19:00', '22:00'],
  },
  {
    title: 'Tea and backgammon for new students',
    kind: 'meetup',
    description:
      'New in Berlin? Bring your questions about registration, insurance and flats. We bring the tea and two boards.',
    venue: 'Çay evi Armudu, Neukölln',
    capacity: 3,
    organizerName: 'aysel',
    attendeeNames: ['aysel', 'tural', 'gunel', 'leyla'],
    daysAhead: 6,
    hours: ['15:00'],
    coverScene: 'tea',
  },
  {
    title: 'Azerbaijanis in tech',
    kind: 'networking',
    description:
      'Three short talks on finding a first job in Germany, then time to meet each other.',
    venue: 'Werkraum Nord, Wedding',
    organizerName: 'tural',
    attendeeNames: ['tural', 'rashad', 'farid'],
    daysAhead: 12,
    hours: ['18:30', '21:00'],
  },
  {
    title: 'Мастер-класс: шекербура и пахлава',
    kind: 'cultural',
    description:
      'Печём вместе по бабушкиным рецептам. Продукты и щипчики для узора будут, возьмите фартук.',
    venue: 'Кулинарная студия «Бута»',
    capacity: 10,
    organizerName: 'narmin',
    attendeeNames: ['narmin', 'elnur'],
    daysAhead: 9,
    hours: ['12:00', '16:00'],
    coverScene: 'novruz',
  },
  {
    title: 'Bulvarda səhər gəzintisi',
    kind: 'meetup',
    description:
      'Tətilə evə gələnlər və Bakıda yaşayanlar üçün. Beş kilometr, sonra birlikdə səhər yeməyi.',
    venue: 'Dənizkənarı bulvar, saat qülləsinin yanı',
    organizerName: 'moderator',
    attendeeNames: ['moderator', 'sevinj', 'elnur', 'narmin'],
    daysAhead: 16,
    hours: ['09:00'],
    coverScene: 'baku',
  },
];

export async function seedEvents(seed: SeedContext): Promise<void> {
  for (const {
    organizerName,
    attendeeNames,
    daysAhead,
    hours,
    coverScene,
    ...fields
  } of SEED_EVENTS) {
    const organizer = seed.members[organizerName];
    const date = new Date(Date.now() + daysAhead * DAY_MS).toISOString().slice(0, 10);
    const [startsAt, endsAt] = hours.map((time) => `${date}T${time}`);
    const cover = coverScene && (await renderArtwork(coverScene, COVER_SIZE));
    const event = await organizer.post('/events', {
      ...fields,
      groupId: organizer.account.homeCityId,
      startsAt,
      endsAt,
      coverKey: cover && (await uploadProcessedMedia(seed, organizer, cover)),
    });
    for (const name of attendeeNames) await seed.members[name].put(`/events/${event.id}/rsvp`);
  }
}
