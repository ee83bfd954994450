import type { z } from 'zod';
import { type RouteName, routes } from './catalogue.ts';
import type { Route } from './api/route.ts';

/** A file on the device: the browser's own object, or a phone's address for it. */
export interface LocalFile {
  name: string;
  mimeType: string;
  size: number;
  uri: string;
  blob?: Blob;
}

export interface DownloadedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

type Part<R, Key extends string> =
  R extends Record<Key, infer Schema>
    ? Record<Key, Schema extends z.ZodType ? z.input<Schema> : LocalFile>
    : unknown;

type InputOf<R> = object & Part<R, 'params'> & Part<R, 'query'> & Part<R, 'body'>;

type OutputOf<R> = R extends { response: infer Schema }
  ? Schema extends z.ZodType
    ? z.output<Schema>
    : DownloadedFile
  : undefined;

export type RouteInput<Name extends RouteName> = InputOf<(typeof routes)[Name]>;
export type RouteOutput<Name extends RouteName> = OutputOf<(typeof routes)[Name]>;

export interface CallOptions {
  signal?: AbortSignal;
  /** The share of an upload that has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** A write that is sent again with the same key is made once, and gets the same answer. */
  idempotencyKey?: string;
}

/** The server as the apps see it: one method for each route. A refusal is thrown as an `ApiError`. */
export type Api = {
  [Name in RouteName]: (input: RouteInput<Name>, options?: CallOptions) => Promise<RouteOutput<Name>>;
};

export interface Call extends CallOptions {
  route: Route;
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export function createApi(send: (call: Call) => Promise<unknown>): Api {
  const methods = Object.entries(routes).map(([name, route]) => [
    name,
    (input: object, options?: CallOptions) => send({ route, ...input, ...options }),
  ]);
  return Object.fromEntries(methods) as Api;
}
