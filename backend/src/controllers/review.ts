import type { reviewRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';

export const reviewController: Controller<typeof reviewRoutes> = {};
