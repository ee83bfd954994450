import { type ExportQuery, formatCnpj, formatDateRange } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import type { OutgoingFile } from '../../files.ts';
import { findImportsOf } from '../../repositories/imports.ts';
import { safeEntryName, type ZipEntry, zipFile } from '../../zip.ts';
import { timesheetsPdf } from '../timesheet-reports/print.ts';
import { afd671 } from './afd.ts';
import { type FileHeading, loadHeading } from './heading.ts';
import { originalFile } from './pieces.ts';
import { noteEntry, signedEntries } from './signed.ts';
import { establishmentScope, treatedFile } from './treated.ts';

const TIMESHEETS = 'espelhos_de_ponto.pdf';

async function* entriesOf(context: Context, actor: Actor, heading: FileHeading): AsyncGenerator<ZipEntry> {
  const { company, from, to } = heading;
  const [afd, aej] = [afd671(context.db, heading), treatedFile(context, 'aej', heading)];
  yield* signedEntries(context, afd);
  yield* signedEntries(context, aej);

  const personIds = (await establishmentScope(context, heading)).people.map(({ id }) => id);
  const inspector: Actor = { ...actor, language: 'pt', scope: { ...actor.scope, personIds } };
  yield { name: TIMESHEETS, content: timesheetsPdf(context, inspector, { from, to }).content };

  const importNotes: string[] = [];
  for (const [index, job] of (await findImportsOf(context.db, heading, heading)).entries()) {
    // A clock gives each of its files the same name, so each gets a folder.
    const name = `relogios/${index + 1}/${safeEntryName(job.fileName)}`;
    if (job.isKept) yield { name, content: originalFile(context.db, job) };
    importNotes.push(
      job.isKept
        ? `${name}: arquivo de outro registrador, tal como foi importado`
        : `${job.fileName}: importado antes de o Batente guardar os originais; não está neste pacote`,
    );
  }
  yield noteEntry('LEIAME.txt', [
    `${company.legalName}, CNPJ ${formatCnpj(company.cnpj)}`,
    `Período: ${formatDateRange(from, to)}`,
    '',
    `${afd.name}: Arquivo Fonte de Dados (Portaria MTP 671/2021)`,
    `${aej.name}: Arquivo Eletrônico de Jornada`,
    `${TIMESHEETS}: Espelho de Ponto Eletrônico de cada trabalhador`,
    ...importNotes,
  ]);
}

/** All that a labour inspector asks of an establishment for a period. */
export async function exportInspection(
  context: Context,
  actor: Actor,
  query: ExportQuery,
): Promise<OutgoingFile> {
  const heading = await loadHeading(context, actor, query);
  return zipFile(
    `Fiscalizacao_${heading.company.cnpj}_${query.from}_${query.to}.zip`,
    entriesOf(context, actor, heading),
  );
}
