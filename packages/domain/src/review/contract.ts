import { defineRoutes } from '../api/route.ts';

export const reviewRoutes = defineRoutes({});
