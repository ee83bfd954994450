import type { ExportQuery } from '@batente/domain';
import { type Heading671, inpiNumberOf } from '@batente/domain/legal-files';
import manifest from '../../../package.json' with { type: 'json' };
import type { Actor, Context } from '../../context.ts';
import type { CompanyRow } from '../../repositories/companies.ts';
import { type EstablishmentRow, findEstablishments } from '../../repositories/establishments.ts';
import type { Chain } from '../../repositories/ledger-audit.ts';
import { findLastIdentity } from '../../repositories/ledger-records.ts';
import type { Settings } from '../../settings.ts';
import { orNotFound } from '../access.ts';

/** `company` has the name and CNPJ of the establishment. */
export interface FileHeading extends Heading671, Chain {
  company: CompanyRow;
}

export interface LegalFile {
  name: string;
  pieces: AsyncIterable<Uint8Array>;
}

/** Empty where a setting is missing. */
export function developerOf(settings: Settings): Heading671['developer'] {
  const { DEVELOPER_NAME: name = '', DEVELOPER_ID: id = '', DEVELOPER_EMAIL: email = '' } = settings;
  return { name, id, email };
}

export async function ownEstablishment(
  { db }: Context,
  { companyId }: Actor,
  id = companyId,
): Promise<EstablishmentRow> {
  return orNotFound(
    (await findEstablishments(db, companyId)).find((establishment) => establishment.id === id),
  );
}

/** The employer and the recorder are those that were sealed on the period's last punch, whatever was edited since. */
export async function loadHeading(context: Context, actor: Actor, query: ExportQuery): Promise<FileHeading> {
  const { db, settings, clock } = context;
  const establishment = await ownEstablishment(context, actor, query.establishmentId);
  const chain = { companyId: actor.companyId, establishmentId: establishment.id };
  const sealed = await findLastIdentity(db, chain, query);
  const legalName = sealed?.employerName ?? establishment.legalName;
  return {
    ...chain,
    from: query.from,
    to: query.to,
    now: clock.now(),
    company: { ...actor.company, legalName, cnpj: (sealed ?? establishment).cnpj },
    recorderNumber: sealed?.recorderNumber ?? settings.RECORDER_NUMBER,
    // A registration covers the program, so also the punches that it took before the number was set.
    inpiNumber: inpiNumberOf(sealed?.recorderNumber ?? '') || inpiNumberOf(settings.RECORDER_NUMBER),
    developer: developerOf(settings),
    program: { name: 'Batente', version: manifest.version },
  };
}
