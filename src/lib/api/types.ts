import type {components, paths} from './schema';

export type Schemas = components['schemas'];
export type Account = Schemas['Account'];
export type Message = Schemas['Message'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonContent<Body> = {content: {'application/json': Body}};

export type RouteWith<Method extends HttpMethod> = {
  [Route in keyof paths]: paths[Route][Method] extends object ? Route : never;
}[keyof paths];

type RequestOptions<Operation> = Operation extends {
  parameters: infer Parameters;
  requestBody?: JsonContent<infer Body>;
}
  ? Omit<Parameters, 'header' | 'cookie'> & {body?: Body}
  : never;

export type ResponseBody<Operation> = Operation extends {
  responses: {200: JsonContent<infer Body>} | {201: JsonContent<infer Body>};
}
  ? Body
  : void;

/** Sends a request. The OpenAPI file types its route, parameters, body and result. */
export type RequestFunction<Method extends HttpMethod> = <
  Route extends RouteWith<Method>,
>(
  route: Route,
  options?: RequestOptions<paths[Route][Method]>,
) => Promise<ResponseBody<paths[Route][Method]>>;
