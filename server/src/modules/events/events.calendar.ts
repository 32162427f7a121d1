import { getEventEnd } from '@eloba/contract/events';
import { createEvent as createCalendarEvent } from 'ics';
import type { ServerContext } from '../../platform/context';
import type { Viewer } from '../../platform/viewer';
import { toCity } from '../groups/cities.service';
import { requireVisibleEvent } from './events.queries';

// The library escapes line feeds only. iCalendar text allows no other control character.
const UNESCAPED_CONTROL_CHARACTERS = /[^\P{Cc}\n]/gu;

function removeControlCharacters(text: string): string {
  return text.replace(UNESCAPED_CONTROL_CHARACTERS, ' ');
}

/** Returns the event as an iCalendar (.ics) file. */
export async function buildCalendarFile(
  context: ServerContext,
  viewer: Viewer,
  eventId: string,
): Promise<string> {
  const { event, city } = await requireVisibleEvent(context, viewer, eventId);
  const { value, error } = createCalendarEvent({
    productId: '-//Eloba//Events//EN',
    uid: event.id,
    sequence: event.revision,
    status: event.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    title: removeControlCharacters(event.title),
    description: removeControlCharacters(event.description),
    location: removeControlCharacters(`${event.venue}, ${toCity(city).names[viewer.language]}`),
    start: event.startsAt.getTime(),
    end: getEventEnd(event).getTime(),
  });
  if (!value) throw new Error(`Cannot serialise event ${eventId} as iCalendar.`, { cause: error });
  return value;
}
