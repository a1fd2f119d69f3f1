import {refuseRequest} from './errors';
import {accountRoutes} from './routes/account';
import {adRoutes} from './routes/ads';
import {authRoutes, publicAuthRoutes} from './routes/auth';
import {blockRoutes} from './routes/blocks';
import {filterTermRoutes} from './routes/filterTerms';
import {handleRoutes} from './routes/handles';
import {inboxRoutes} from './routes/inbox';
import {messageRoutes} from './routes/messages';
import {
  pairingRoutes,
  publicPairingRoutes,
  viewerProfileRoutes,
} from './routes/pairing';
import {purchaseRoutes} from './routes/purchases';
import {pushRoutes} from './routes/push';
import {senderRoutes} from './routes/senders';
import {serverInfoRoutes} from './routes/serverInfo';
import type {RouteName, ServerContext} from './routeTypes';

const publicRoutes = {
  ...publicAuthRoutes,
  ...publicPairingRoutes,
  ...senderRoutes,
  ...serverInfoRoutes,
};
const webSessionRoutes = {...inboxRoutes, ...viewerProfileRoutes};
const routes = {
  ...publicRoutes,
  ...webSessionRoutes,
  ...accountRoutes,
  ...adRoutes,
  ...authRoutes,
  ...blockRoutes,
  ...filterTermRoutes,
  ...handleRoutes,
  ...messageRoutes,
  ...pairingRoutes,
  ...purchaseRoutes,
  ...pushRoutes,
};

interface RouteMatch {
  route: RouteName;
  path: Record<string, string>;
}

export interface ServerRequest extends RouteMatch {
  token: string | null;
  query?: object;
  body?: unknown;
}

export function matchRoute(method: string, url: string): RouteMatch {
  const requestLine = `${method.toUpperCase()} ${decodeURIComponent(url)}`;
  for (const route of Object.keys(routes) as RouteName[]) {
    const pattern = route.replace(/{(\w+)}/g, '(?<$1>[^/]+)');
    const match = requestLine.match(`^${pattern}$`);
    if (match !== null) {
      return {route, path: {...match.groups}};
    }
  }
  throw new Error(`The in-memory server has no route for "${requestLine}"`);
}

/** Returns the response body, or throws an HttpError. */
export function dispatchRequest(
  {database, sockets}: ServerContext,
  request: ServerRequest,
): unknown {
  // The API client has the same generated types as the handlers, so input isn't validated again.
  const handleRequest = routes[request.route] as (input: object) => unknown;
  if (request.route in publicRoutes) {
    return handleRequest({...request, database, sockets});
  }

  const session =
    database.findSession(request.token) ?? refuseRequest('session_ended');
  if (session.kind === 'web' && !(request.route in webSessionRoutes)) {
    refuseRequest('read_only_session');
  }
  const {owner} = session;
  return handleRequest({...request, database, sockets, session, owner});
}
