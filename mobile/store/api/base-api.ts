import type { Page } from '@eloba/contract/common';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { type AppError, toAppError } from '@/lib/api/app-error';
import { httpClient } from '@/lib/api/http-client';
import { reachabilityChanged } from '../slices/connection';
import { sessionRefused } from '../slices/session';

type ApiRequest = Pick<AxiosRequestConfig, 'url' | 'method' | 'params' | 'data'>;

const sendApiRequest: BaseQueryFn<ApiRequest, unknown, AppError> = async (
  request,
  { dispatch, signal },
) => {
  try {
    const { data } = await httpClient.request({ ...request, signal });
    dispatch(reachabilityChanged({ isOffline: false }));
    return { data };
  } catch (cause) {
    const error = toAppError(cause);
    if (signal.aborted) return { error };
    if (error.code === 'network_error' || error.code === 'timeout') {
      dispatch(reachabilityChanged({ isOffline: true }));
    }
    if (error.code === 'unauthenticated' || error.code === 'account_banned') {
      dispatch(sessionRefused(error));
    }
    return { error };
  }
};

/** Each area adds its tags with `enhanceEndpoints` and its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The pages of a list that stay in memory and on the device after its screen closes. */
export const MAX_CACHED_PAGES = 3;

/** The `infiniteQueryOptions` of every `{items, nextCursor}` list. */
export const CURSOR_PAGING = {
  initialPageParam: null as string | null,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};
