import type { dayRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';

export const dayController: Controller<typeof dayRoutes> = {};
