import type {
  CodeDelivery,
  CreateSessionInput,
  RequestCodeInput,
  Session,
  SignInMethods,
} from '@eloba/contract/auth';
import { baseApi } from './base-api';

const authApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSignInMethods: build.query<SignInMethods, void>({
      query: () => ({ url: '/auth/methods' }),
    }),
    requestCode: build.mutation<CodeDelivery, RequestCodeInput>({
      query: (data) => ({ url: '/auth/code', method: 'POST', data }),
    }),
    createSession: build.mutation<Session, CreateSessionInput>({
      query: (data) => ({ url: '/auth/session', method: 'POST', data }),
    }),
  }),
});

export const { useGetSignInMethodsQuery, useRequestCodeMutation, useCreateSessionMutation } =
  authApi;
