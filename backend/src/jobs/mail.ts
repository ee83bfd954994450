import { z } from 'zod';
import { layOut, type Letter } from '../mail/letter.ts';
import { receiptLetter } from '../mail/letters/clock-in.ts';
import { hurryJobs } from '../repositories/jobs.ts';
import { findReceipt } from '../repositories/punches.ts';
import { deleteSpentCodes } from '../repositories/sign-in-codes.ts';
import type { Jobs } from './job.ts';

export const mailJobs = {
  sendLetter: {
    async run({ mailer, vault }, payload): Promise<void> {
      const { letter } = z.object({ letter: z.string() }).parse(payload);
      await mailer.send(layOut(vault.decrypt(letter) as Letter));
    },
  },
  sendReceipt: {
    async run({ db, mailer, settings }, payload): Promise<void> {
      const { punchId } = z.object({ punchId: z.string() }).parse(payload);
      const found = await findReceipt(db, punchId, settings.RECORDER_NUMBER);
      if (found?.email) await mailer.send(layOut(receiptLetter(found.email, found.language, found.receipt)));
    },
  },
  hurryMail: {
    every: '* * * * *',
    run: ({ db }): Promise<void> => hurryJobs(db, ['sendLetter', 'sendReceipt']),
  },
  forgetSignInCodes: {
    every: '17 * * * *',
    run: ({ db, clock }): Promise<void> => deleteSpentCodes(db, clock.now()),
  },
} satisfies Jobs;
