import type { Page } from '@eloba/contract/common';
import type { CreateLicensedSoundInput, CreateSoundInput, Sound } from '@eloba/contract/sounds';
import { baseApi, CURSOR_PAGING } from './base-api';

const LIST_URLS = { trending: '/sounds', saved: '/me/sounds', licensed: '/moderation/sounds' };

interface SoundListArgs {
  list?: keyof typeof LIST_URLS;
  q?: string;
}

const soundsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Sound', 'SavedSound'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listSounds: build.infiniteQuery<Page<Sound>, SoundListArgs, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: { list = 'trending', q }, pageParam }) => ({
          url: LIST_URLS[list],
          params: { q, cursor: pageParam },
        }),
        providesTags: (_data, _error, { list }) =>
          list === 'saved' ? ['Sound', 'SavedSound'] : ['Sound'],
      }),
      getSound: build.query<Sound, string>({
        query: (id) => ({ url: `/sounds/${encodeURIComponent(id)}` }),
        providesTags: ['Sound'],
      }),
      createSound: build.mutation<Sound, CreateSoundInput | CreateLicensedSoundInput>({
        query: (data) => ({
          url: 'artist' in data ? LIST_URLS.licensed : '/sounds',
          method: 'POST',
          data,
        }),
        invalidatesTags: ['Sound'],
      }),
      withdrawSound: build.mutation<void, string>({
        query: (id) => ({ url: `/sounds/${id}`, method: 'DELETE' }),
        invalidatesTags: ['Sound'],
      }),
      setSoundSaved: build.mutation<void, Pick<Sound, 'id' | 'isSaved'>>({
        query: ({ id, isSaved }) => ({
          url: `/sounds/${id}/save`,
          method: isSaved ? 'PUT' : 'DELETE',
        }),
        invalidatesTags: ['SavedSound'],
        async onQueryStarted({ id, isSaved }, { dispatch, getState, queryFulfilled }) {
          const { updateQueryData, selectCachedArgsForQuery } = soundsApi.util;
          const markSound = (sound: Sound) => {
            if (sound.id === id) sound.isSaved = isSaved;
          };
          const patches = [
            dispatch(updateQueryData('getSound', id, markSound)),
            ...selectCachedArgsForQuery(getState(), 'listSounds').map((args) =>
              dispatch(
                updateQueryData('listSounds', args, ({ pages }) => {
                  for (const page of pages) page.items.forEach(markSound);
                }),
              ),
            ),
          ];
          await queryFulfilled.catch(() => patches.forEach((patch) => patch.undo()));
        },
      }),
    }),
  });

export const {
  useListSoundsInfiniteQuery,
  useGetSoundQuery,
  useCreateSoundMutation,
  useWithdrawSoundMutation,
  useSetSoundSavedMutation,
} = soundsApi;
