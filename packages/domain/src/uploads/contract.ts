import { defineErrors } from '../api/errors.ts';
import { defineRoutes } from '../api/route.ts';

export const uploadRoutes = defineRoutes({});

export const uploadErrors = defineErrors({});
