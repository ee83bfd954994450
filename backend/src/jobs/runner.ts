import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import type { Context } from '../context.ts';
import { connect } from '../db/connection.ts';
import { causeOf, logFailure } from '../logging.ts';
import { dayJobs } from './days.ts';
import { documentJobs } from './documents.ts';
import { employmentJobs } from './employment.ts';
import { idempotencyJobs } from './idempotency.ts';
import type { Jobs } from './job.ts';
import { legalFileJobs } from './legal-files.ts';
import { mailJobs, rescheduleFailedMail } from './mail.ts';
import { timesheetJobs } from './timesheets.ts';
import { uploadJobs } from './uploads.ts';

const REPEAT_MS = 5000;
const WORKERS_BESIDES_MAIL = 2;

const jobs: Jobs = {
  ...mailJobs,
  ...dayJobs,
  ...employmentJobs,
  ...timesheetJobs,
  ...uploadJobs,
  ...documentJobs,
  ...legalFileJobs,
  ...idempotencyJobs,
};

/** Works the queue until told to stop, or until the queue gives up because a connection broke under it. */
async function workQueue(context: Context, stopped: Promise<unknown>): Promise<void> {
  const tasks = Object.entries(jobs).map(([name, job]) => [
    name,
    (payload: unknown) =>
      job.run(context, payload).catch((error: unknown) => {
        logFailure(context.log, `The job ${name} failed`, error);
        throw causeOf(error);
      }),
  ]);
  const timetable = Object.entries(jobs).flatMap(([task, { every }]) =>
    every ? [{ task, match: every, options: { maxAttempts: 1, priority: -1 } }] : [],
  );

  const runner = await run({
    pgPool: context.pool,
    concurrency: context.settings.SMTP_CONNECTIONS + WORKERS_BESIDES_MAIL,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') context.log.debug(message.split('\n')[0]);
    }),
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(timetable),
    preset: {
      worker: {
        // Unbatched, a connection that breaks while a job is being marked done ends the whole process.
        completeJobBatchDelay: 20,
        failJobBatchDelay: 20,
        // A plan made while the queue was empty would sort a rush's whole backlog to find each next job.
        preparedStatements: false,
      },
    },
  });
  // When a batch fails and later ones succeed, the queue stops its workers but never settles its promise.
  const workersStopped = ['complete', 'error'].map((end) =>
    once(runner.events, `pool:gracefulShutdown:${end}`),
  );
  await Promise.race([runner.promise, Promise.race([stopped, ...workersStopped]).then(() => runner.stop())]);
}

export function startJobs(requestContext: Context): { stop(): Promise<void> } {
  // Jobs have their own connections, so that a backlog of mail never makes a request wait for one.
  const { settings, log } = requestContext;
  const context = { ...requestContext, ...connect(settings.DATABASE_URL, log) };
  const stopping = new AbortController();
  const { signal } = stopping;
  const stopped = once(signal, 'abort');

  async function runForever(what: string, work: () => Promise<void>): Promise<void> {
    while (!signal.aborted) {
      await work().catch((error: unknown) => logFailure(context.log, `${what} failed`, error));
      await sleep(REPEAT_MS, undefined, { signal }).catch(() => undefined);
    }
  }
  const loops = [
    runForever('The job queue', () => workQueue(context, stopped)),
    // This runs outside the queue, where it could wait behind the very mail that it reschedules.
    runForever('Rescheduling mail', () => rescheduleFailedMail(context)),
  ];

  return {
    async stop() {
      stopping.abort();
      await Promise.all(loops);
      await context.pool.end();
    },
  };
}
