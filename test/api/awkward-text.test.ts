import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { id, line, routes } from '@batente/domain';
import { expect, test } from 'vitest';
import { send } from '../support/client.ts';
import { type InputField, inputFieldsOf, withValueAt } from '../support/input-fields.ts';
import { createWorlds, rows } from './access/worlds.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const worldFor = await createWorlds(server);

/** Normalising has to swap every accent of the first half with every accent of the second. */
const pileOfAccents = (half: number) => '\u0301'.repeat(half) + '\u0316'.repeat(half);

const AWKWARD = {
  'a NUL': 'a\u0000b',
  'half a surrogate pair': 'a\ud800',
  'only spaces': ' \t\n\u00a0',
  'a pile of accents': `a${pileOfAccents(18)}`,
  'signs of SQL and patterns': `'"\\%_(*[$1{`,
  'markup and a second line': '=<b>\r\nBcc: a@b.test',
  'other scripts': '\u202e李ﷺİß👩🏽‍🍳',
  "an object's own key": 'constructor',
  'a thousand letters': 'a'.repeat(1001),
  'the earliest date': '1900-01-01',
  'the latest date': '2199-12-31',
  'a megabyte of accents': pileOfAccents(200_000),
  'a megabyte of dots and spaces': `${'a.'.repeat(200_000)}${' '.repeat(400_000)}!`,
};

function isBounded({ def }: InputField) {
  const checks = def.checks?.map((check) => check._zod.def) ?? [];
  if (def.type === 'array')
    return checks.some(({ check }) => ['max_length', 'length_equals'].includes(check));
  return Boolean(def.format) || (checks[0]?.check === 'max_length' && checks[0].abort === true);
}

test('every text starts with `boundedText`, `line` or `paragraph`, and every list has a `max`', () => {
  const unbounded = Object.entries(routes).flatMap(([name, route]) =>
    inputFieldsOf(route).flatMap((field) => (isBounded(field) ? [] : `${name}: ${field.path.join('.')}`)),
  );
  expect(unbounded).toEqual([]);
});

test('a name of half a million accents is refused for its length, with no token', async () => {
  const body = { code: 'AAAAA-AAAAA', name: pileOfAccents(260_000) };
  await expect(server.api.pairCompanion({ body })).rejects.toMatchObject({
    status: 400,
    fields: { name: 'too_long' },
  });
});

test('accents typed apart from their letters, and spaces around the text, do not count', () => {
  expect(line(4).parse(`   ${'ação'.normalize('NFD')}   `)).toBe('ação');
});

const routesWithText = Object.entries(routes).flatMap(([name, route]) => {
  const fields = inputFieldsOf(route).filter(({ def }) => def.type === 'string');
  const paths = [...new Map(fields.map(({ path }) => [path.join(), path])).values()];
  return fields.some(({ def }) => def.format !== 'guid') ? [{ name, route, paths }] : [];
});

test('none of them passes for an id, so a route that takes only ids needs no request', () => {
  expect(Object.values(AWKWARD).filter((text) => id.safeParse(text).success)).toEqual([]);
});

test.each(routesWithText)('$name never fails on awkward text', async ({ name, route, paths }) => {
  const world = await worldFor(route, rows[name]);
  const validInput = await rows[name].input?.(world);
  const tokens = [world.hr.token(), world.owner.token(), server.context.tokens.forCompanion(randomUUID())];

  /** As the first caller whom the route admits. */
  async function statusOf(input: object, [token, ...others] = tokens) {
    const response = await send(server.url, token, { route, ...input });
    await response.arrayBuffer();
    return [401, 403].includes(response.status) && others.length > 0
      ? statusOf(input, others)
      : response.status;
  }

  /** The server checks with this same schema, so only what it neither refuses nor drops is worth a request. */
  function reachesController(input: object, part: string) {
    const { success, data } = route[part].safeParse(input[part]);
    return success && !isDeepStrictEqual(data, route[part].safeParse(validInput?.[part]).data);
  }

  const failures = [];
  for (const path of paths) {
    for (const [kind, text] of Object.entries(AWKWARD)) {
      const input = withValueAt(validInput, path, path[0] === 'body' ? text : text.toWellFormed());
      if (!reachesController(input, path[0])) continue;
      const status = await statusOf(input);
      if (status >= 500) failures.push(`${path.join('.')} with ${kind}: ${status}`);
    }
  }
  expect(failures).toEqual([]);
});
