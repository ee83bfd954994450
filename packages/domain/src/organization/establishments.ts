import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, idParams, line, page } from '../api/fields.ts';
import { revision } from '../api/revision.ts';
import { defineRoutes } from '../api/route.ts';
import { cnpj, formatCnpj } from '../identifiers.ts';

const establishment = z.object({
  id,
  legalName: z.string(),
  cnpj: z.string(),
  address: z.string(),
  revision,
});
export type Establishment = z.output<typeof establishment>;

/** Branches often share their legal name, and are then told apart by the end of their CNPJ, such as "0002-62". */
export function establishmentName({ id, legalName, cnpj }: Establishment, all: Establishment[]): string {
  const isShared = all.some((other) => other.id !== id && other.legalName === legalName);
  return isShared ? `${legalName} (${formatCnpj(cnpj).slice(-7)})` : legalName;
}

/** As long as the legal files' field for it. */
export const establishmentAddress = line(100);

export const establishmentFields = z.object({
  legalName: line(150),
  cnpj,
  address: establishmentAddress,
  revision,
});
export type EstablishmentFields = z.output<typeof establishmentFields>;

export const establishmentRoutes = defineRoutes({
  listEstablishments: {
    method: 'GET',
    path: '/establishments',
    access: 'company.manage',
    summary: "The company's own establishment, which has the company's id, and then its branches",
    response: page(establishment),
  },
  createEstablishment: {
    method: 'POST',
    path: '/establishments',
    access: 'company.manage',
    status: 201,
    summary: 'Add a branch, with its own CNPJ and NSR counter',
    body: establishmentFields,
    response: establishment,
  },
  updateEstablishment: {
    method: 'PUT',
    path: '/establishments/:id',
    access: 'company.manage',
    summary: "Change an establishment. The name and CNPJ of the company's own are the company's",
    params: idParams,
    body: establishmentFields,
    response: establishment,
  },
});

export const establishmentErrors = defineErrors({
  cnpj_taken: {
    status: 409,
    field: 'cnpj',
    en: 'Another establishment of the company has this CNPJ.',
    pt: 'Outro estabelecimento da empresa já tem este CNPJ.',
  },
  unknown_establishment: {
    field: 'establishmentId',
    en: 'This establishment does not exist.',
    pt: 'Este estabelecimento não existe.',
  },
});
