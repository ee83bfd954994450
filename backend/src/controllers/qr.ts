import type { qrRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';

export const qrController: Controller<typeof qrRoutes> = {};
