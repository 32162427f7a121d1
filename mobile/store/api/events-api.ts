import type { Page } from '@eloba/contract/common';
import type {
  ActiveRsvpState,
  CommunityEvent,
  CreateEventInput,
  EventQuery,
  RsvpResult,
  UpdateEventInput,
} from '@eloba/contract/events';
import type { UserSummary } from '@eloba/contract/people';
import { baseApi, CURSOR_PAGING } from './base-api';

export type EventFilter = Pick<EventQuery, 'groupId' | 'mine'>;

interface AttendeeFilter {
  eventId: string;
  state: ActiveRsvpState;
}

const EVENT_LIST_TAG = { type: 'Event', id: 'LIST' } as const;

const eventsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Event'] }).injectEndpoints({
  endpoints: (build) => ({
    listEvents: build.infiniteQuery<Page<CommunityEvent>, EventFilter, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/events',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: [EVENT_LIST_TAG],
    }),
    getEvent: build.query<CommunityEvent, string>({
      query: (eventId) => ({ url: `/events/${eventId}` }),
      providesTags: ['Event'],
    }),
    listAttendees: build.infiniteQuery<Page<UserSummary>, AttendeeFilter, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { eventId, state }, pageParam }) => ({
        url: `/events/${eventId}/attendees`,
        params: { state, cursor: pageParam },
      }),
    }),
    createEvent: build.mutation<CommunityEvent, CreateEventInput>({
      query: (data) => ({ url: '/events', method: 'POST', data }),
      invalidatesTags: [EVENT_LIST_TAG],
    }),
    updateEvent: build.mutation<CommunityEvent, UpdateEventInput & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/events/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['Event'],
    }),
    cancelEvent: build.mutation<CommunityEvent, string>({
      query: (eventId) => ({ url: `/events/${eventId}/cancel`, method: 'POST' }),
      invalidatesTags: ['Event'],
    }),
    deleteEvent: build.mutation<void, string>({
      query: (eventId) => ({ url: `/events/${eventId}`, method: 'DELETE' }),
      invalidatesTags: [EVENT_LIST_TAG],
    }),
    setRsvp: build.mutation<RsvpResult, { eventId: string; isGoing: boolean }>({
      query: ({ eventId, isGoing }) => ({
        url: `/events/${eventId}/rsvp`,
        method: isGoing ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: ['Event'],
      // Shows the result without waiting for the refetch.
      async onQueryStarted({ eventId }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => undefined);
        if (!result) return;
        dispatch(eventsApi.util.updateQueryData('getEvent', eventId, () => result.data.event));
      },
    }),
    downloadCalendarFile: build.mutation<string, string>({
      query: (eventId) => ({ url: `/events/${eventId}/calendar` }),
    }),
  }),
});

export const {
  useListEventsInfiniteQuery,
  useGetEventQuery,
  useListAttendeesInfiniteQuery,
  useCreateEventMutation,
  useUpdateEventMutation,
  useCancelEventMutation,
  useDeleteEventMutation,
  useSetRsvpMutation,
  useDownloadCalendarFileMutation,
} = eventsApi;
