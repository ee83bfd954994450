import { randomUUID } from 'node:crypto';
import type { Api } from '@batente/domain';
import type pg from 'pg';
import { inClientTransaction } from '../../backend/src/db/connection.ts';

export const BRANCH = {
  legalName: 'Padaria São João Filial',
  cnpj: '11222333000262',
  address: 'Rua B, 2, Campinas',
};

export const addBranch = ({ api }: { api: Api }) => api.createEstablishment({ body: BRANCH });

export const HR_CPF = '52998224725';

/** Gives the manager a CPF, and starts an establishment's ordinance 671 record. */
export async function start671(hr: { id: string; api: Api }, { id }: { id: string }) {
  await hr.api.updatePerson({ params: { id: hr.id }, body: { cpf: HR_CPF } });
  return hr.api.startRecord671({ params: { id }, body: { address: 'Rua A, 1' } });
}

/** Reports three mismatches, made just now. */
export function blockFace({ api }: { api: Api }, now: Date) {
  const attempts = [1, 2, 3].map(() => ({ id: randomUUID(), at: now.toISOString(), matched: false }));
  return api.reportFaceAttempts({ body: { sentAt: now.toISOString(), attempts } });
}

export async function verifyWholeLedger({ api }: { api: Api }, after = 0, establishmentId?: string) {
  let step = await api.verifyLedger({ query: { establishmentId, after } });
  while (!step.finished) step = await api.verifyLedger({ query: { establishmentId, after: step.soundUpTo } });
  return step;
}

/** Changes punches as the database's owner could, by switching its guard off. */
export function tamper(pool: pg.Pool, statement: string, values: unknown[], table = 'punches') {
  return inClientTransaction(pool, async (client) => {
    await client.query(`alter table ${table} disable trigger ${table}_are_append_only`);
    await client.query(statement, values);
    await client.query(`alter table ${table} enable trigger ${table}_are_append_only`);
  });
}
