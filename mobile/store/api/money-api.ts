import { type Currency, MAX_PAGE_SIZE, type Page } from '@eloba/contract/common';
import type {
  CreateProviderQuoteInput,
  ProviderFees,
  ProviderQuote,
} from '@eloba/contract/providers';
import {
  type EnterRateInput,
  RATE_HISTORY_DAYS,
  type RatePoint,
  type RateSnapshot,
} from '@eloba/contract/rates';
import { baseApi } from './base-api';

export const moneyApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Rate', 'Provider'] })
  .injectEndpoints({
    endpoints: (build) => ({
      // The manat pairs are the published ones, and the dollar pairs give every cross rate offline.
      listRates: build.query<RateSnapshot[], void>({
        async queryFn(_argument, _api, _options, sendRequest) {
          const results = await Promise.all(
            ['USD', 'AZN'].map((base) => sendRequest({ url: '/rates', params: { base } })),
          );
          const error = results.find((result) => result.error)?.error;
          if (error) return { error };
          return { data: results.flatMap((result) => (result.data as Page<RateSnapshot>).items) };
        },
        providesTags: ['Rate'],
      }),
      getRateHistory: build.query<Page<RatePoint>, { base: Currency; quote: Currency }>({
        query: ({ base, quote }) => ({
          url: '/rates/history',
          params: { pair: `${base}-${quote}`, days: RATE_HISTORY_DAYS },
        }),
        providesTags: ['Rate'],
      }),
      // A ranking needs every provider, so this query reads all pages.
      listProviders: build.query<ProviderQuote[], void>({
        async queryFn(_argument, _api, _options, sendRequest) {
          const quotes: ProviderQuote[] = [];
          let cursor: string | null = null;
          do {
            const result = await sendRequest({
              url: '/providers',
              params: { cursor, limit: MAX_PAGE_SIZE },
            });
            if (result.error) return { error: result.error };
            const page = result.data as Page<ProviderQuote>;
            quotes.push(...page.items);
            cursor = page.nextCursor;
          } while (cursor);
          return { data: quotes };
        },
        providesTags: ['Provider'],
      }),
      enterRate: build.mutation<void, EnterRateInput>({
        query: (data) => ({ url: '/rates', method: 'PUT', data }),
        invalidatesTags: ['Rate'],
      }),
      createProvider: build.mutation<ProviderQuote, CreateProviderQuoteInput>({
        query: (data) => ({ url: '/providers', method: 'POST', data }),
        invalidatesTags: ['Provider'],
      }),
      updateProvider: build.mutation<ProviderQuote, Partial<ProviderFees> & { id: string }>({
        query: ({ id, ...data }) => ({ url: `/providers/${id}`, method: 'PATCH', data }),
        invalidatesTags: ['Provider'],
      }),
      deleteProvider: build.mutation<void, string>({
        query: (id) => ({ url: `/providers/${id}`, method: 'DELETE' }),
        invalidatesTags: ['Provider'],
      }),
    }),
  });

export const {
  useListRatesQuery,
  useGetRateHistoryQuery,
  useListProvidersQuery,
  useEnterRateMutation,
  useCreateProviderMutation,
  useUpdateProviderMutation,
  useDeleteProviderMutation,
} = moneyApi;
