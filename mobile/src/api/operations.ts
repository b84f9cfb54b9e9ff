/* eslint-disable @typescript-eslint/no-explicit-any */
export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiClient = Record<HttpMethod, (path: string, options?: object) => Promise<any>>;
