import { defineErrors } from '../api/errors.ts';
import { defineRoutes } from '../api/route.ts';

export const dayRoutes = defineRoutes({});

export const dayErrors = defineErrors({});
