import type { rotaRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { readRota } from '../services/rota/read.ts';
import { changeShifts, checkShifts } from '../services/rota/shifts.ts';

export const rotaController: Controller<typeof rotaRoutes> = {
  getRota: ({ context, actor, query }) => readRota(context, actor, query),
  setShift: ({ context, actor, params: { id, date }, body }) =>
    changeShifts(context, actor, [{ personId: id, date, ...body }]),
  resetShift: ({ context, actor, params: { id, date } }) =>
    changeShifts(context, actor, [{ personId: id, date }]),
  changeShifts: ({ context, actor, body }) => changeShifts(context, actor, body.changes),
  checkShifts: ({ context, actor, body }) => checkShifts(context, actor, body.changes),
};
