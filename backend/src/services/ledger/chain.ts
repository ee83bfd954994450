import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { type JudgedPunch, sealedText } from '@batente/domain';
import type { BatchFacts, PunchOwner } from '../../repositories/ledger-facts.ts';
import type { LedgerAdditions } from '../../repositories/ledger.ts';
import { orNotFound } from '../access.ts';
import { termsAt } from './terms-at.ts';

/** A punch that is about to get its NSR. */
export interface Admitted {
  punch: JudgedPunch;
  owner: PunchOwner;
  storedAt: number;
  /** A lower one is mailed first. */
  receiptPriority: number;
}

export function sealOf(text: string, previousSeal: string): string {
  return hash('sha256', text + previousSeal);
}

/** Gives each punch the next NSR of its owner's establishment on its date, and seals it to the punch before. */
export function linkPunches(
  admitted: Iterable<Admitted>,
  facts: BatchFacts,
  recorderNumber: string,
): LedgerAdditions {
  const chains = new Map(
    facts.establishments.map((establishment) => [establishment.id, { ...establishment }]),
  );
  const additions: LedgerAdditions = { punches: [], identities: [] };

  for (const { punch, owner, storedAt, receiptPriority } of admitted) {
    const { id: personId, name: personName, pis, cpf } = owner;
    const { at, collector, offline } = punch;
    const { zone, establishmentId } = termsAt(owner, facts, at);
    const chain = orNotFound(chains.get(establishmentId));
    const nsr = ++chain.nsr;
    const text = sealedText({ nsr, at, storedAt, zone, workerId: cpf ?? pis ?? '', collector, offline });
    chain.seal = sealOf(text, chain.seal);
    additions.punches.push({
      ...punch,
      personId,
      establishmentId,
      nsr,
      timezone: zone,
      syncedAt: storedAt,
      sealedText: text,
      seal: chain.seal,
      receiptPriority: owner.wantsReceipts ? receiptPriority : null,
    });

    const { legalName: employerName, cnpj, address } = chain;
    const identity = { establishmentId, personName, pis, cpf, employerName, cnpj, address, recorderNumber };
    const lastSealed = owner.identities.findLast((each) => each.establishmentId === establishmentId);
    if (isDeepStrictEqual(identity, lastSealed)) continue;
    owner.identities.push(identity);
    additions.identities.push({ ...identity, personId, fromNsr: nsr });
  }
  return additions;
}
