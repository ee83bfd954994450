import { defineErrors } from '../api/errors.ts';
import { defineRoutes } from '../api/route.ts';

export const profileRoutes = defineRoutes({});

export const profileErrors = defineErrors({});
