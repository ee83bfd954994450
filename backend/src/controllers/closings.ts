import type { bankRoutes, closingRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { addBankEntry, removeBankEntry } from '../services/bank/entries.ts';
import { listBanks, readBank } from '../services/bank/statements.ts';
import { closePeriod, listClosings, readClosing, reopenClosing } from '../services/closings/closings.ts';
import { countOpenItems } from '../services/closings/open-items.ts';
import { listClosingRows } from '../services/closings/table.ts';
import { changeWaiver } from '../services/closings/waivers.ts';

export const closingController: Controller<typeof closingRoutes & typeof bankRoutes> = {
  listClosings: ({ context, actor }) => listClosings(context, actor),
  listClosingRows: ({ context, actor, query }) => listClosingRows(context, actor, query),
  countOpenItems: ({ context, actor, query }) => countOpenItems(context, actor, query),
  closePeriod: ({ context, actor, body }) => closePeriod(context, actor, body),
  getClosing: ({ context, actor, params }) => readClosing(context, actor, params.id),
  reopenClosing: ({ context, actor, params, body }) => reopenClosing(context, actor, params.id, body.comment),
  waiveLostRest: ({ context, actor, params: { id, date }, body }) =>
    changeWaiver(context, actor, 'rest_waiver', { personId: id, date }, body.waived),
  waiveHolidayPay: ({ context, actor, params: { id, date }, body }) =>
    changeWaiver(context, actor, 'holiday_waiver', { personId: id, date }, body.waived),

  listBanks: ({ context, actor, query }) => listBanks(context, actor, query),
  getBank: ({ context, actor, params, query }) => readBank(context, actor, params.personId, query.on),
  addBankEntry: ({ context, actor, params, body }) => addBankEntry(context, actor, params.personId, body),
  deleteBankEntry: ({ context, actor, params }) =>
    removeBankEntry(context, actor, params.personId, params.id),
};
