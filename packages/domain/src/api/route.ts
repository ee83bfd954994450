import type { z } from 'zod';
import type { Permission } from './permissions.ts';

/**
 * Who may call a route.
 * - `public`: anyone.
 * - `token`: whoever holds any token of a person, even an expired or a hand-in one; the service decides the rest.
 * - `account`: any active person, even one who has not founded their company yet.
 * - `companion`: whoever holds a companion's token; the service checks that it is not revoked.
 * - a permission: an active member of a company who has it, within the scope that it gives them.
 */
export type Access = 'public' | 'token' | 'account' | 'companion' | Permission;

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  /** `file` is a multipart body with one part named "file". */
  body?: z.ZodType | 'file';
  /** For a JSON body that may pass 1 MiB. Its controller gets the bytes, and checks them against `body`. */
  maxBodyBytes?: number;
  /** `file` is a download. A route with no response answers 204. */
  response?: z.ZodType | 'file';
  status?: 201;
}

export type Routes = Record<string, Route>;

export function defineRoutes<const T extends Routes>(routes: T): T {
  return routes;
}

/** The address of a route below `/api`, with its parameters filled in. */
export function routeUrl(route: Route, params: Record<string, string> = {}): string {
  return route.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
}
