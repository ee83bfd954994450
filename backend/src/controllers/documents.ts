import type { documentRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';

export const documentController: Controller<typeof documentRoutes> = {};
