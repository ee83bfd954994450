import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, idParams } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { establishmentAddress } from '../organization/establishments.ts';

/** What the record cannot start without. A certificate is not among them: without one, files come unsigned. */
export const REQUIREMENTS_671 = ['address', 'cpfs', 'inpiNumber', 'developer'] as const;
export type Requirement671 = (typeof REQUIREMENTS_671)[number];

const record671 = z.object({
  establishment: z.object({ id, legalName: z.string(), cnpj: z.string(), address: z.string() }),
  /** The first record 2. Null until HR starts the record. */
  started: z.object({ date: z.string(), nsr: z.number() }).nullable(),
  missing: z.array(z.enum(REQUIREMENTS_671)),
  /** The establishment's active people, and the company's HR managers, who have no CPF. Only the first are listed. */
  withoutCpf: z.object({ count: z.number(), people: z.array(z.object({ id, name: z.string() })) }),
  inpiNumber: z.string().nullable(),
  developer: z.object({ name: z.string(), id: z.string(), email: z.string() }).nullable(),
  certificate: z
    .object({ name: z.string(), expiresAt: z.string(), expired: z.boolean(), hasChain: z.boolean() })
    .nullable(),
});
export type Record671 = z.output<typeof record671>;

export const record671Start = z.object({ address: establishmentAddress.optional() });
export type Record671Start = z.output<typeof record671Start>;

export const record671Routes = defineRoutes({
  getRecord671: {
    method: 'GET',
    path: '/establishments/:id/671',
    access: 'files.manage',
    summary: "Whether an establishment's ordinance 671 record has started, and what it still lacks",
    params: idParams,
    response: record671,
  },
  startRecord671: {
    method: 'POST',
    path: '/establishments/:id/start-671',
    access: 'files.manage',
    summary: 'From now on, changes to the employer and employees take NSRs. Harmless when repeated',
    params: idParams,
    body: record671Start,
    response: record671,
  },
});

export const record671Errors = defineErrors({
  record_671_not_ready: {
    status: 409,
    en: 'The ordinance 671 record cannot start until what is missing has been supplied.',
    pt: 'O registro da Portaria 671 só pode começar depois que os itens pendentes forem informados.',
  },
});
