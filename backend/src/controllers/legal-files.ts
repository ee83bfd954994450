import type { legalFileRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';

export const legalFileController: Controller<typeof legalFileRoutes> = {};
