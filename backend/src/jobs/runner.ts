import { Logger, parseCronItems, run } from 'graphile-worker';
import type { Context } from '../context.ts';
import { connect } from '../db/connection.ts';
import { logFailure } from '../logging.ts';
import { dayJobs } from './days.ts';
import { documentJobs } from './documents.ts';
import type { Jobs } from './job.ts';
import { legalFileJobs } from './legal-files.ts';
import { mailJobs } from './mail.ts';
import { uploadJobs } from './uploads.ts';

const jobs: Jobs = { ...mailJobs, ...dayJobs, ...uploadJobs, ...documentJobs, ...legalFileJobs };

export async function startJobs(requestContext: Context): Promise<{ stop(): Promise<void> }> {
  // Jobs have their own connections, so that a backlog of mail never makes a punch wait for one.
  const context = { ...requestContext, ...connect(requestContext.settings.DATABASE_URL, requestContext.log) };
  const tasks = Object.entries(jobs).map(([name, job]) => [
    name,
    (payload: unknown) =>
      job.run(context, payload).catch((error: unknown) => {
        logFailure(context.log, `The job ${name} failed`, error);
        throw error;
      }),
  ]);
  const timetable = Object.entries(jobs).flatMap(([task, { every }]) =>
    every ? [{ task, match: every, options: { maxAttempts: 1, priority: -1 } }] : [],
  );

  const runner = await run({
    pgPool: context.pool,
    concurrency: 5,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => context.log.debug(message.split('\n')[0])),
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(timetable),
  });
  return {
    async stop() {
      await runner.stop();
      await context.pool.end();
    },
  };
}
