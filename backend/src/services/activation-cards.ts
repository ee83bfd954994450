import { Readable } from 'node:stream';
import { formatDate, wallClock } from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { batchesOf, mapYielding } from '../event-loop.ts';
import type { OutgoingFile } from '../files.ts';
import { cardsPdf } from '../pdf/cards.ts';
import { findEmploymentHistories } from '../repositories/employment.ts';
import { findSites } from '../repositories/sites.ts';
import { todayAt } from './access.ts';
import { issueCodes } from './activation-codes.ts';

const CARD_WORDS = {
  en: {
    title: 'Activation codes',
    file: 'activation-codes',
    use: 'Scan it, or type the code at',
    until: 'Use once, by',
  },
  pt: {
    title: 'Códigos de ativação',
    file: 'codigos-de-ativacao',
    use: 'Leia o QR ou digite o código em',
    until: 'Uso único, até',
  },
};

/** Gives the name of a person's first site. It is empty if they have none, or the company has only one. */
async function loadSiteNames(
  context: Context,
  { company }: Actor,
  personIds: string[],
): Promise<(person: { id: string }) => string> {
  const today = todayAt(context, company);
  const sites = new Map((await findSites(context.db, company.id)).map(({ id, name }) => [id, name]));
  const names = new Map<string, string | undefined>();
  for (const batch of batchesOf(sites.size > 1 ? personIds : [])) {
    const asked = { personIds: batch, from: today, to: today };
    for (const [id, [terms]] of await findEmploymentHistories(context.db, company.id, asked))
      names.set(id, sites.get(terms?.siteIds[0] ?? ''));
  }
  return ({ id }) => names.get(id) ?? '';
}

/** The cards come site by site, so that each site's can be sent to it. */
export async function printActivationCodes(
  context: Context,
  actor: Actor,
  personIds: string[],
): Promise<OutgoingFile> {
  const { company, language } = actor;
  const words = CARD_WORDS[language];
  const { host } = new URL(context.settings.PUBLIC_URL);
  const { compare } = new Intl.Collator(language);
  const issued = await issueCodes(context, actor, personIds);
  const siteOf = await loadSiteNames(context, actor, personIds);
  issued.sort(
    ({ person: a }, { person: b }) => compare(siteOf(a), siteOf(b)) || compare(a.displayName, b.displayName),
  );
  const cards = await mapYielding(issued, ({ person, code, url, expiresAt }) => {
    const { displayName: name, employeeNumber } = person;
    const { date, time } = wallClock(company.timezone, new Date(expiresAt));
    return {
      employer: [siteOf(person), company.legalName].filter(Boolean).join(' · '),
      // Namesakes must not be handed each other's card.
      name: employeeNumber ? `${employeeNumber} · ${name}` : name,
      details: [`${words.until} ${formatDate(date).slice(0, 5)}, ${time}`, words.use, host],
      qr: url,
      code,
    };
  });
  return {
    name: `${words.file}.pdf`,
    contentType: 'application/pdf',
    content: Readable.from(cardsPdf(words.title, language, cards), { objectMode: false }),
  };
}
