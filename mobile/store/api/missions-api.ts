import { MAX_PAGE_SIZE, type Page } from '@eloba/contract/common';
import type { CreateMissionInput, Mission, UpdateMissionInput } from '@eloba/contract/missions';
import { directoryRecord } from '@/lib/missions/directory';
import { getServices } from '@/lib/services';
import { writeRecord } from '@/lib/storage/versioned-storage';
import { baseApi } from './base-api';

const missionsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Mission'] }).injectEndpoints({
  endpoints: (build) => ({
    /** Downloads the whole directory, under a hundred entries, so that search works offline. */
    listMissions: build.query<Mission[], void>({
      async queryFn(_argument, _api, _options, sendRequest) {
        const missions: Mission[] = [];
        let cursor: string | null = null;
        do {
          const { data, error } = await sendRequest({
            url: '/missions',
            params: { cursor, limit: MAX_PAGE_SIZE },
          });
          if (error) return { error };
          const page = data as Page<Mission>;
          missions.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        await writeRecord(directoryRecord, missions).catch(getServices().reportError);
        return { data: missions };
      },
      providesTags: ['Mission'],
    }),
    createMission: build.mutation<Mission, CreateMissionInput>({
      query: (data) => ({ url: '/missions', method: 'POST', data }),
      invalidatesTags: ['Mission'],
    }),
    updateMission: build.mutation<Mission, UpdateMissionInput & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/missions/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['Mission'],
    }),
    deleteMission: build.mutation<void, string>({
      query: (id) => ({ url: `/missions/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Mission'],
    }),
  }),
});

export const {
  useListMissionsQuery,
  useCreateMissionMutation,
  useUpdateMissionMutation,
  useDeleteMissionMutation,
} = missionsApi;
