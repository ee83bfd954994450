import type { Access, Routes, TokenClaims } from '@batente/domain';
import type { z } from 'zod';
import type { AccountHolder, Actor, Context } from '../context.ts';
import type { OutgoingFile, ReceiveFile } from '../files.ts';

export type CallerFor<A extends Access> = A extends 'public'
  ? null
  : A extends 'token'
    ? TokenClaims
    : A extends 'account'
      ? AccountHolder
      : A extends 'companion'
        ? { companionId: string }
        : Actor;

type Parsed<R, Key extends string> =
  R extends Record<Key, infer Schema>
    ? Schema extends z.ZodType
      ? z.output<Schema>
      : ReceiveFile
    : undefined;

type Answer<R> = R extends { response: infer Schema }
  ? Schema extends z.ZodType
    ? z.output<Schema>
    : OutgoingFile
  : unknown;

/** One handler for each route. It runs once the caller is authorised and the input is valid. */
export type Controller<T extends Routes> = {
  [Name in keyof T]: (request: {
    context: Context;
    actor: CallerFor<T[Name]['access']>;
    /** The caller's address, as a trusted proxy reports it. */
    ip: string;
    params: Parsed<T[Name], 'params'>;
    query: Parsed<T[Name], 'query'>;
    body: T[Name] extends { maxBodyBytes: number } ? Buffer : Parsed<T[Name], 'body'>;
  }) => Answer<T[Name]> | Promise<Answer<T[Name]>>;
};
