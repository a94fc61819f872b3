import {
  type BaseQueryFn,
  createApi,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';

import { signOut } from '@/session/actions';
import type { Session } from '@/session/sessionStorage';
import type { StoreDependencies } from '@/store/dependencies';

const REQUEST_TIMEOUT_MS = 15_000;

/** Repeats the name for each element of an array, as FastAPI expects, and omits null values. */
function serializeParams(params: Record<string, unknown>): string {
  const entries = Object.entries(params).flatMap(([name, value]) =>
    [value ?? []].flat().map((element) => [name, String(element)]),
  );
  return new URLSearchParams(entries).toString();
}

export function getAuthorizationHeaders(session: Session | null): Record<string, string> {
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

const sendRequest: BaseQueryFn<FetchArgs, unknown, FetchBaseQueryError> = async (
  request,
  queryApi,
  extraOptions,
) => {
  const { services, session } = queryApi.extra as StoreDependencies;
  const result = await fetchBaseQuery({
    baseUrl: services.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: serializeParams,
    prepareHeaders(headers) {
      for (const [name, value] of Object.entries(getAuthorizationHeaders(session))) {
        headers.set(name, value);
      }
    },
  })(request, queryApi, extraOptions);

  if (session && result.error?.status === 401) {
    queryApi.dispatch(signOut({ isForced: true }));
  }
  return result;
};

/** generated.ts injects the endpoints; each domain module adjusts them and exports their hooks. */
export const emptyApi = createApi({
  baseQuery: sendRequest,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
