import type {paths} from '@sotto/lib/api/schema';
import type {HttpMethod, ResponseBody, RouteWith} from '@sotto/lib/api/types';

import type {Database} from './Database';
import type {Owner, Session} from './models';
import type {SocketServer} from './SocketServer';

/** A method and a path of the OpenAPI file, such as "GET /messages/{id}". */
export type RouteName = {
  [Method in HttpMethod]: `${Uppercase<Method>} ${RouteWith<Method>}`;
}[HttpMethod];

type Operation<Name> =
  Name extends `${infer Method} ${infer Path extends keyof paths}`
    ? paths[Path][Lowercase<Method> & HttpMethod]
    : never;

type RouteInput<Name> =
  Operation<Name> extends {
    parameters: infer Parameters;
    requestBody?: {content: {'application/json': infer Body}};
  }
    ? Omit<Parameters, 'header' | 'cookie'> & {body: Body}
    : never;

export interface ServerContext {
  database: Database;
  sockets: SocketServer;
}

export interface OwnerContext extends ServerContext {
  session: Session;
  owner: Owner;
}

type Routes<Context> = {
  [Name in RouteName]?: (
    request: Context & RouteInput<Name>,
  ) => ResponseBody<Operation<Name>>;
};

export type PublicRoutes = Routes<ServerContext>;
export type OwnerRoutes = Routes<OwnerContext>;
