import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { reasonOf } from '../logging.ts';
import { layOut, type Letter } from '../mail/letter.ts';
import { receiptLetter } from '../mail/letters/clock-in.ts';
import { isUndeliverable, isRecipientReply } from '../mail/refusals.ts';
import { capRetryDelay, moveRetriesBehindFreshJobs } from '../repositories/jobs.ts';
import { findReceipt } from '../repositories/punches.ts';
import { waitForSyncs } from '../services/ledger/syncs-in-flight.ts';
import { purgeOldSignIns } from '../services/sign-in-codes.ts';
import type { Jobs } from './job.ts';

const MAIL_TASKS = ['sendLetter', 'sendReceipt'];
const PAUSE_IN_OUTAGE_MS = 1000;

const letterPayload = z.object({ letter: z.string() });
const receiptPayload = z.object({ punchId: z.string() });

/** Throws when the letter should be tried again. */
async function deliver({ mailer, log }: Context, id: string, letter: Letter): Promise<void> {
  try {
    await mailer.send({ id, ...layOut(letter) });
  } catch (error) {
    if (isUndeliverable(error, letter.to))
      return log.warn(`Mail to ${letter.to} was given up: ${reasonOf(error)}`);
    // Without a pause, a backlog would spin through its failures at full speed.
    if (!isRecipientReply(error)) await sleep(PAUSE_IN_OUTAGE_MS);
    throw error;
  }
}

export async function rescheduleFailedMail({ db }: Context): Promise<void> {
  await moveRetriesBehindFreshJobs(db, MAIL_TASKS);
  await capRetryDelay(db, MAIL_TASKS);
}

export const mailJobs = {
  sendLetter: {
    async run(context, payload): Promise<void> {
      const { letter } = letterPayload.parse(payload);
      await deliver(context, context.vault.digest(letter), context.vault.decrypt(letter) as Letter);
    },
  },
  sendReceipt: {
    async run(context, payload): Promise<void> {
      const { punchId } = receiptPayload.parse(payload);
      await waitForSyncs();
      const found = await findReceipt(context.db, punchId);
      if (found?.email)
        await deliver(
          context,
          context.vault.digest(punchId),
          receiptLetter(found.email, found.language, found.receipt, context.settings.PUBLIC_URL),
        );
    },
  },
  forgetSignInCodes: { every: '17 * * * *', run: purgeOldSignIns },
} satisfies Jobs;
