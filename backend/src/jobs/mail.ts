import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { reasonOf } from '../logging.ts';
import { layOut, type Letter } from '../mail/letter.ts';
import { receiptLetter } from '../mail/letters/clock-in.ts';
import { recipientRefusal } from '../mail/smtp.ts';
import { hurryJobs } from '../repositories/jobs.ts';
import { findReceipt } from '../repositories/punches.ts';
import { deleteSpentCodes } from '../repositories/sign-in-codes.ts';
import { giveWayToSyncs } from '../services/ledger/right-of-way.ts';
import type { Jobs } from './job.ts';

const PAUSE_IN_OUTAGE_MS = 1000;

const letterPayload = z.object({ letter: z.string() });
const receiptPayload = z.object({ punchId: z.string() });

/** Throws when the letter should be tried again. */
async function deliver({ mailer, log }: Context, letter: Letter): Promise<void> {
  try {
    await mailer.send(layOut(letter));
  } catch (error) {
    const refusal = recipientRefusal(error);
    if (refusal === 'for good') return log.warn(`Mail to ${letter.to} was given up: ${reasonOf(error)}`);
    // Without a pause, a backlog would spin through its failures at full speed.
    if (!refusal) await sleep(PAUSE_IN_OUTAGE_MS);
    throw error;
  }
}

export const hurryMail = ({ db }: Context): Promise<void> => hurryJobs(db, ['sendLetter', 'sendReceipt']);

export const mailJobs = {
  sendLetter: {
    async run(context, payload): Promise<void> {
      await deliver(context, context.vault.decrypt(letterPayload.parse(payload).letter) as Letter);
    },
  },
  sendReceipt: {
    async run(context, payload): Promise<void> {
      const { punchId } = receiptPayload.parse(payload);
      await giveWayToSyncs();
      const found = await findReceipt(context.db, punchId);
      if (found?.email) await deliver(context, receiptLetter(found.email, found.language, found.receipt));
    },
  },
  forgetSignInCodes: {
    every: '17 * * * *',
    run: ({ db, clock }): Promise<void> => deleteSpentCodes(db, clock.now()),
  },
} satisfies Jobs;
