import { availableParallelism } from 'node:os';

/** One test worker a core. Each runs servers of its own, and PostgreSQL allows 100 connections by default. */
export const WORKERS = Math.min(availableParallelism(), 4);
