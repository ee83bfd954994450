import type { dayRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { listAttendance } from '../services/days/attendance-lists.ts';
import { readRecentAttendance, readTodaysAttendance } from '../services/days/dashboard.ts';
import { listDays } from '../services/days/records.ts';
import { remindOverdue } from '../services/days/reminders.ts';
import { addHoliday, listHolidays, removeHoliday } from '../services/holidays.ts';
import { annulBatch, applyBatch, listBatches, previewBatch } from '../services/justifications/batches.ts';
import {
  annulJustification,
  decideJustification,
  withdrawJustification,
} from '../services/justifications/decide.ts';
import { readEffect } from '../services/justifications/effect.ts';
import { countPending, listJustifications } from '../services/justifications/read.ts';
import { previewJustification, submitJustification } from '../services/justifications/submit.ts';

export const dayController: Controller<typeof dayRoutes> = {
  listDays: ({ context, actor, query }) => listDays(context, actor, query),

  listJustifications: ({ context, actor, query }) => listJustifications(context, actor, query),
  countPendingJustifications: ({ context, actor }) => countPending(context, actor),
  createJustification: ({ context, actor, body }) => submitJustification(context, actor, body),
  approveJustification: ({ context, actor, params, body }) =>
    decideJustification(context, actor, params.id, { ...body, state: 'approved' }),
  rejectJustification: ({ context, actor, params, body }) =>
    decideJustification(context, actor, params.id, { ...body, state: 'rejected' }),
  withdrawJustification: ({ context, actor, params }) => withdrawJustification(context, actor, params.id),
  annulJustification: ({ context, actor, params, body }) =>
    annulJustification(context, actor, params.id, body.comment),
  previewJustification: ({ context, actor, body }) => previewJustification(context, actor, body),
  getJustificationEffect: ({ context, actor, params }) => readEffect(context, actor, params.id),

  listCorrections: ({ context, actor, query }) => listBatches(context, actor, query),
  previewCorrection: ({ context, actor, body }) => previewBatch(context, actor, body),
  createCorrection: ({ context, actor, body }) => applyBatch(context, actor, body),
  annulCorrection: ({ context, actor, params, body }) => annulBatch(context, actor, params.id, body.comment),

  getTodaysAttendance: ({ context, actor, query }) => readTodaysAttendance(context, actor, query),
  getRecentAttendance: ({ context, actor, query }) => readRecentAttendance(context, actor, query),
  remindOverdue: ({ context, actor, body }) => remindOverdue(context, actor, body),
  listAttendance: ({ context, actor, query }) => listAttendance(context, actor, query),

  listHolidays: ({ context, actor, query }) => listHolidays(context, actor, query.year),
  createHoliday: ({ context, actor, body }) => addHoliday(context, actor, body),
  deleteHoliday: ({ context, actor, params }) => removeHoliday(context, actor, params.id),
};
