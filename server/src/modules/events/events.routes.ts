import { createPageSchema, idParamsSchema } from '@eloba/contract/common';
import {
  attendeeQuerySchema,
  createEventSchema,
  eventQuerySchema,
  eventSchema,
  rsvpResultSchema,
  updateEventSchema,
} from '@eloba/contract/events';
import { userSummarySchema } from '@eloba/contract/people';
import type { ServerContext } from '../../platform/context';
import type { HttpApp } from '../../platform/http/app';
import { buildCalendarFile } from './events.calendar';
import { getEvent, listEvents } from './events.queries';
import { deleteEvent } from './events.removal';
import { cancelEvent, createEvent, updateEvent } from './events.service';
import { cancelRsvp, createRsvp, listAttendees } from './rsvps.service';

const idRouteSchema = { params: idParamsSchema };
const eventRouteSchema = { ...idRouteSchema, response: { 200: eventSchema } };
const rsvpRouteSchema = { ...idRouteSchema, response: { 200: rsvpResultSchema } };

export function registerEventRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/events',
    { schema: { querystring: eventQuerySchema, response: { 200: createPageSchema(eventSchema) } } },
    ({ viewer, query }) => listEvents(context, viewer, query),
  );

  app.post(
    '/events',
    { schema: { body: createEventSchema, response: { 201: eventSchema } } },
    async ({ viewer, body }, reply) =>
      reply.status(201).send(await createEvent(context, viewer, body)),
  );

  app.get('/events/:id', { schema: eventRouteSchema }, ({ viewer, params }) =>
    getEvent(context, viewer, params.id),
  );

  app.patch(
    '/events/:id',
    { schema: { ...eventRouteSchema, body: updateEventSchema } },
    ({ viewer, params, body }) => updateEvent(context, viewer, params.id, body),
  );

  app.post('/events/:id/cancel', { schema: eventRouteSchema }, ({ viewer, params }) =>
    cancelEvent(context, viewer, params.id),
  );

  app.delete('/events/:id', { schema: idRouteSchema }, async ({ viewer, params }, reply) => {
    await deleteEvent(context, viewer, params.id);
    return reply.status(204).send();
  });

  app.get('/events/:id/calendar', { schema: idRouteSchema }, async ({ viewer, params }, reply) => {
    const file = await buildCalendarFile(context, viewer, params.id);
    return reply
      .type('text/calendar; charset=utf-8')
      .header('Content-Disposition', 'attachment; filename="event.ics"')
      .send(file);
  });

  app.put('/events/:id/rsvp', { schema: rsvpRouteSchema }, ({ viewer, params }) =>
    createRsvp(context, viewer, params.id),
  );

  app.delete('/events/:id/rsvp', { schema: rsvpRouteSchema }, ({ viewer, params }) =>
    cancelRsvp(context, viewer, params.id),
  );

  app.get(
    '/events/:id/attendees',
    {
      schema: {
        ...idRouteSchema,
        querystring: attendeeQuerySchema,
        response: { 200: createPageSchema(userSummarySchema) },
      },
    },
    ({ viewer, params, query }) => listAttendees(context, viewer, params.id, query),
  );
}
