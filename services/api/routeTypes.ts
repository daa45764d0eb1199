import type { paths } from './schema.gen';

export type Method = 'get' | 'post' | 'patch' | 'delete';

/** The routes that support method `M`. */
export type Route<M extends Method> = {
  [R in keyof paths]: paths[R][M] extends { responses: unknown } ? R : never;
}[keyof paths];

type Operation<M extends Method, R extends Route<M>> = paths[R][M];

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

type PathOption<O> = O extends { parameters: { path: infer Path } }
  ? { path: Path }
  : unknown;
type QueryOption<O> = O extends { parameters: { query?: infer Query } }
  ? { query?: Query }
  : unknown;
type BodyOption<O> = O extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : unknown;

export type RequestOptions<M extends Method, R extends Route<M>> = PathOption<
  Operation<M, R>
> &
  QueryOption<Operation<M, R>> &
  BodyOption<Operation<M, R>>;

type SuccessResponse<O> = O extends { responses: infer Responses }
  ? Responses[Exclude<keyof Responses, 'default'>]
  : never;

export type ResponseBody<M extends Method, R extends Route<M>> =
  SuccessResponse<Operation<M, R>> extends JsonContent<infer Body>
    ? Body
    : void;

/** The options argument is optional when the route requires none of its properties. */
export type RouteRequest<M extends Method> = <R extends Route<M>>(
  route: R,
  ...options: {} extends RequestOptions<M, R>
    ? [RequestOptions<M, R>?]
    : [RequestOptions<M, R>]
) => Promise<ResponseBody<M, R>>;
