import type { scheduleRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import {
  addSchedule,
  archiveSchedule,
  changeSchedule,
  listSchedules,
  removeScheduleVersion,
} from '../services/schedules.ts';

export const scheduleController: Controller<typeof scheduleRoutes> = {
  listSchedules: ({ context, actor }) => listSchedules(context, actor),
  createSchedule: ({ context, actor, body }) => addSchedule(context, actor, body),
  updateSchedule: ({ context, actor, params, body }) => changeSchedule(context, actor, params.id, body),
  deleteSchedule: ({ context, actor, params }) => archiveSchedule(context, actor, params.id),
  deleteScheduleVersion: ({ context, actor, params }) =>
    removeScheduleVersion(context, actor, params.id, params.date),
};
