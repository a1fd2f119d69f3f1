import axios, {type AxiosAdapter} from 'axios';

import type {Unsubscribe} from '@sotto/lib/services/network';
import type {TokenStore} from '@sotto/lib/services/storage';

import {ApiError} from './ApiError';
import type {HttpMethod, RequestFunction} from './types';

const REQUEST_TIMEOUT_MS = 15_000;

type ErrorListener = (error: ApiError) => void;

export type ApiClient = {[Method in HttpMethod]: RequestFunction<Method>} & {
  baseUrl: string;
  getAuthorizationHeaders(): Record<string, string>;
  /** Reports each failed request of the current session. */
  subscribeToErrors(listener: ErrorListener): Unsubscribe;
};

interface ApiClientOptions {
  baseUrl: string;
  tokenStore: TokenStore;
  adapter?: AxiosAdapter;
}

interface UntypedRequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function buildUrl(
  route: string,
  pathParameters: Record<string, string> = {},
): string {
  return route.replace(/{(\w+)}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(pathParameters[name])),
  );
}

export function createApiClient({
  baseUrl,
  tokenStore,
  adapter,
}: ApiClientOptions): ApiClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter,
  });
  const errorListeners = new Set<ErrorListener>();

  function getAuthorizationHeaders(): Record<string, string> {
    const token = tokenStore.getToken();
    return token === null ? {} : {Authorization: `Bearer ${token}`};
  }

  function createRequestFunction<Method extends HttpMethod>(
    method: Method,
  ): RequestFunction<Method> {
    return async (route, options) => {
      const {path, query, body}: UntypedRequestOptions = options ?? {};
      const requestToken = tokenStore.getToken();
      try {
        const response = await httpClient.request({
          method,
          url: buildUrl(route, path),
          params: query,
          data: body,
          headers: getAuthorizationHeaders(),
        });
        return response.data;
      } catch (error) {
        if (!axios.isAxiosError(error)) {
          throw error;
        }
        const apiError = new ApiError(
          `${method.toUpperCase()} ${route}`,
          error.response?.status ?? null,
          error.response?.data,
        );
        // A late 401 for an earlier session must not end the current one.
        if (requestToken === tokenStore.getToken()) {
          errorListeners.forEach(listener => listener(apiError));
        }
        throw apiError;
      }
    };
  }

  return {
    baseUrl,
    getAuthorizationHeaders,
    get: createRequestFunction('get'),
    post: createRequestFunction('post'),
    put: createRequestFunction('put'),
    patch: createRequestFunction('patch'),
    delete: createRequestFunction('delete'),
    subscribeToErrors(listener) {
      errorListeners.add(listener);
      return () => {
        errorListeners.delete(listener);
      };
    },
  };
}
