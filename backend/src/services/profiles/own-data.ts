import { justification, routes, STATEMENTS } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import type { OutgoingFile } from '../../files.ts';
import { safeEntryName, type ZipEntry, zipFile } from '../../zip.ts';
import { todayAt } from '../access.ts';
import { accountOf } from '../accounts.ts';
import { allDocumentsOf } from '../documents.ts';
import { readBank } from '../bank/statements.ts';
import { ownJustifications } from '../justifications/read.ts';
import { ownLeaves } from '../leaves/read.ts';
import { allPunchesOf } from '../punches.ts';
import { listAcknowledgements } from '../timesheet-reports/acknowledge.ts';
import { ownUploads } from '../uploads.ts';
import { readProfile } from './profiles.ts';

function jsonEntry(name: string, value: unknown): ZipEntry {
  return { name: `${name}.json`, content: Buffer.from(JSON.stringify(value, null, 2)), compress: true };
}

/** Records pass through their route's schema, which drops the columns that are only the server's. */
async function* entriesOf(context: Context, actor: Actor): AsyncIterable<ZipEntry> {
  yield jsonEntry('account', routes.getAccount.response.parse(await accountOf(context, actor)));
  yield jsonEntry('profile', {
    ...routes.getProfile.response.parse(await readProfile(context, actor, actor.id)),
    statements: STATEMENTS.map((statement) => statement[actor.language]),
  });
  yield jsonEntry('punches', await allPunchesOf(context, actor, actor.id));
  yield jsonEntry('justifications', justification.array().parse(await ownJustifications(context, actor)));
  const bank = await readBank(context, actor, actor.id);
  if (bank.entries.length > 0) yield jsonEntry('hour-bank', bank);
  const answers = await listAcknowledgements(context, actor, { personId: actor.id, limit: 500 });
  yield jsonEntry('timesheet-answers', routes.listAcknowledgements.response.parse(answers).items);
  yield jsonEntry('leave', await ownLeaves(context, actor));
  yield jsonEntry(
    'documents',
    routes.getDocument.response.array().parse(await allDocumentsOf(context, actor, actor.id)),
  );
  for (const { id, name, content } of await ownUploads(context, actor)) {
    yield { name: `files/${id}-${safeEntryName(name).slice(-80)}`, content };
  }
}

export function ownData(context: Context, actor: Actor): OutgoingFile {
  const title = { en: 'my-data', pt: 'meus-dados' }[actor.language];
  return zipFile(`batente-${title}-${todayAt(context, actor.company)}.zip`, entriesOf(context, actor));
}
