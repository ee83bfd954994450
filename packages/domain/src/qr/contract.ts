import { defineErrors } from '../api/errors.ts';
import { defineRoutes } from '../api/route.ts';

export const qrRoutes = defineRoutes({});

export const qrErrors = defineErrors({});
