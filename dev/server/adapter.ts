import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import {HttpError} from './HttpError';
import {matchRoute, type ServerRequest} from './router';

type RequestHandler = (
  request: ServerRequest,
  timeoutMs?: number,
) => Promise<unknown>;

function parseRequest(config: InternalAxiosRequestConfig): ServerRequest {
  const {method = 'get', url = '', headers, params, data} = config;
  return {
    ...matchRoute(method, url),
    token: headers.Authorization?.toString().replace('Bearer ', '') ?? null,
    query: params,
    body: data && JSON.parse(data),
  };
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  // Axios parses the JSON again, so the app never shares an object with the server.
  const data = body === undefined ? '' : JSON.stringify(body);
  return {config, status, statusText: '', headers: {}, data};
}

/** Every success has status 200, since the API client doesn't distinguish 2xx statuses. */
export function createAdapter(handleRequest: RequestHandler): AxiosAdapter {
  return async config => {
    try {
      const body = await handleRequest(parseRequest(config), config.timeout);
      return createResponse(config, 200, body);
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const response = createResponse(config, error.status, error.body);
      throw new AxiosError(error.message, undefined, config, null, response);
    }
  };
}
