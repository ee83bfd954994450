import { type AccessRows, ANY_HR, ITS_HR, type World } from './rows.ts';

const november = { from: '2026-11-01', to: '2026-11-30' };
const adjustment = { date: '2026-11-03', kind: 'adjustment', minutes: 60, reason: 'Inventário' } as const;

function afterNovember({ server }: World) {
  server.clock.set('2026-12-07T12:00-03:00');
  return { body: november };
}

async function closing(world: World) {
  const { id } = await world.hr.api.closePeriod(afterNovember(world));
  return { params: { id } };
}

async function bankOfOwner({ hr, owner }: World) {
  const { id } = await hr.api.createPayRules({ body: { name: 'Banco', bankMonths: 6 } });
  await hr.api.updatePerson({ params: owner, body: { payRulesId: id, effectiveOn: november.from } });
  return { params: { personId: owner.id }, body: adjustment };
}

export const rows: AccessRows = {
  listClosings: { statuses: ANY_HR },
  listClosingRows: {
    statuses: ITS_HR,
    input: ({ owner }) => ({ query: { ...november, personId: owner.id } }),
  },
  countOpenItems: { statuses: ANY_HR, input: () => ({ query: november }) },
  closePeriod: { statuses: ANY_HR, ownCompany: true, input: afterNovember },
  getClosing: { statuses: ITS_HR, ownCompany: true, input: closing },
  reopenClosing: {
    statuses: ITS_HR,
    ownCompany: true,
    input: async (world) => ({ ...(await closing(world)), body: { comment: 'Atestado' } }),
  },
  waiveLostRest: {
    statuses: ITS_HR,
    input: ({ owner }) => ({ params: { id: owner.id, date: '2026-11-08' }, body: { waived: true } }),
  },
  waiveHolidayPay: {
    statuses: ITS_HR,
    input: ({ owner }) => ({ params: { id: owner.id, date: '2026-11-20' }, body: { waived: true } }),
  },

  listBanks: { statuses: ANY_HR },
  getBank: { statuses: ITS_HR, input: ({ owner }) => ({ params: { personId: owner.id } }) },
  addBankEntry: { statuses: ITS_HR, ownCompany: true, input: bankOfOwner },
  deleteBankEntry: {
    statuses: ITS_HR,
    ownCompany: true,
    async input(world) {
      const { id } = await world.hr.api.addBankEntry(await bankOfOwner(world));
      return { params: { personId: world.owner.id, id } };
    },
  },
};
