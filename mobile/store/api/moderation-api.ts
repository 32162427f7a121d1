import type { CreateReportInput, Report } from '@eloba/contract/reports';
import { baseApi } from './base-api';

export const moderationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation<Report, CreateReportInput>({
      query: (data) => ({ url: '/reports', method: 'POST', data }),
    }),
  }),
});

export const { useCreateReportMutation } = moderationApi;
