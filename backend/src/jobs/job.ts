import type { Context } from '../context.ts';

export interface Job {
  /** A crontab pattern for a job that repeats. One process runs each turn, however many there are. */
  every?: string;
  run(context: Context, payload: unknown): Promise<void>;
}

export type Jobs = Record<string, Job>;
