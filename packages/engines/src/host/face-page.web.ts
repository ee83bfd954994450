import type { PackedPages } from './link.ts';

/** A browser fetches its engines from the server. */
export const FACE_PAGE: PackedPages = {};
