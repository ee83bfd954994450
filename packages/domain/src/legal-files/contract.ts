import { defineErrors } from '../api/errors.ts';
import { defineRoutes } from '../api/route.ts';

export const legalFileRoutes = defineRoutes({});

export const legalFileErrors = defineErrors({});
