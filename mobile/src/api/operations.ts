import type { paths } from './schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWithMethod<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

type RequestOptions<Operation> = { signal?: AbortSignal; timeoutMs?: number } & (Operation extends {
  parameters: infer Parameters;
}
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never) &
  (Operation extends { requestBody: infer Body } ? { body: JsonOf<Body> } : { body?: never });

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** The options argument can be left out when the operation requires nothing in it. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

/** One method for each HTTP verb, typed by the OpenAPI document's paths. */
export type ApiClient = {
  [Method in HttpMethod]: <Path extends PathWithMethod<Method>>(
    path: Path,
    ...options: OptionsArgument<RequestOptions<paths[Path][Method]>>
  ) => Promise<ResponseBody<paths[Path][Method]>>;
};
