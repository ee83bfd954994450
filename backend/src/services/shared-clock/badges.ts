import { hash, randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { ApiError, BADGE_PREFIX, type BadgeOrder } from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { mapYielding } from '../../event-loop.ts';
import type { OutgoingFile } from '../../files.ts';
import { cardsPdf } from '../../pdf/cards.ts';
import { findBadgesInForce, insertBadges, revokeBadges } from '../../repositories/badges.ts';
import { findRoster } from '../../repositories/shared-clocks.ts';
import { findSites } from '../../repositories/sites.ts';
import { orNotFound, todayAt, visiblePerson } from '../access.ts';
import { audited } from '../audit.ts';

const WORDS = {
  en: {
    title: 'Badges',
    file: 'badges.pdf',
    number: 'No.',
    howTo: 'To clock in, show this code to the shared clock.',
  },
  pt: {
    title: 'Crachás',
    file: 'crachas.pdf',
    number: 'Matrícula',
    howTo: 'Para bater o ponto, mostre este código ao relógio.',
  },
};

type Holder = Awaited<ReturnType<typeof findRoster>>[number];

export const badgeDigest = (code: string): string => hash('sha256', code);

async function holdersOf(
  context: Context,
  { companyId, company }: Actor,
  order: BadgeOrder,
): Promise<Holder[]> {
  if ('personIds' in order) return findRoster(context.db, { companyId, ...order });
  const { id } = orNotFound(
    (await findSites(context.db, companyId)).find((site) => site.id === order.siteId),
  );
  const today = todayAt(context, company);
  const everyone = await findRoster(context.db, { companyId, site: { id, from: today, to: today } });
  return order.onlyMissing ? everyone.filter((person) => !person.badgeDigest) : everyone;
}

/** The people of an order with their badges' codes. Whoever has no badge is issued one. */
export async function issueBadges(
  context: Context,
  actor: Actor,
  order: BadgeOrder,
): Promise<(Holder & { code: string })[]> {
  const holders = await holdersOf(context, actor, order);
  if (holders.length === 0) throw new ApiError('no_badges_to_print');

  return audited(context, actor, async ({ db, vault, clock }, record) => {
    const withoutBadge = holders.filter((holder) => !holder.badgeDigest);
    const offered = await mapYielding(withoutBadge, ({ id }) => {
      const code = BADGE_PREFIX + randomBytes(16).toString('hex').toUpperCase();
      return { personId: id, digest: badgeDigest(code), encryptedCode: vault.encrypt(code) };
    });
    const issuedIds = new Set(await insertBadges(db, offered, clock.now()));
    const badges = await findBadgesInForce(
      db,
      holders.map(({ id }) => id),
    );
    for (const { personId } of badges)
      record({ action: issuedIds.has(personId) ? 'badge.issued' : 'badge.printed', personId });

    const codes = new Map(
      await mapYielding(
        badges,
        (badge) => [badge.personId, vault.decrypt(badge.encryptedCode) as string] as const,
      ),
    );
    return holders.flatMap((holder) => {
      const code = codes.get(holder.id);
      return code ? { ...holder, code } : [];
    });
  });
}

export async function printBadges(context: Context, actor: Actor, order: BadgeOrder): Promise<OutgoingFile> {
  const words = WORDS[actor.language];
  const cards = (await issueBadges(context, actor, order)).map(({ name, employeeNumber, code }) => ({
    employer: actor.company.legalName,
    name,
    details: [employeeNumber ? `${words.number} ${employeeNumber}` : [], words.howTo].flat(),
    qr: code,
  }));
  const content = Readable.from(cardsPdf(words.title, actor.language, cards), { objectMode: false });
  return { name: words.file, contentType: 'application/pdf', content };
}

export async function revokeBadge(context: Context, actor: Actor, personId: string): Promise<void> {
  await visiblePerson(context, actor, personId);
  await audited(context, actor, async ({ db, clock }, record) => {
    if ((await revokeBadges(db, [personId], clock.now())) > 0) record({ action: 'badge.revoked', personId });
  });
}
