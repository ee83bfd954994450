/* eslint-disable @typescript-eslint/no-require-imports -- Metro packs an asset where it is required. */
import type { PackedPages } from './link.ts';

export const FACE_PAGE: PackedPages = { face: require('../../dist/face.html') };
