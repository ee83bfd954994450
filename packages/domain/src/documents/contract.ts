import { defineErrors } from '../api/errors.ts';
import { defineRoutes } from '../api/route.ts';

export const documentRoutes = defineRoutes({});

export const documentErrors = defineErrors({});
