import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { cpfKey, findInRoster } from './identify.ts';

const sha256 = (text: string) => hash('sha256', text);
const people = [
  { firstName: 'Ana', employeeNumber: '0042', cpfDigest: sha256(cpfKey('gate', '01234567890')) },
  { firstName: 'Bruno', employeeNumber: 'A-17', badgeDigest: sha256('BATENTE-BADGE:1F') },
  { firstName: 'Carla', employeeNumber: '07' },
  { firstName: 'Diego', employeeNumber: '007' },
  { firstName: 'Elisa', employeeNumber: null },
];

test.each([
  ['42', ['Ana']],
  ['012.345.678-90', ['Ana']],
  ['1234567890', ['Ana']],
  ['a 17', ['Bruno']],
  ['BATENTE-BADGE:1F', ['Bruno']],
  ['007', ['Diego']],
  ['7', ['Carla', 'Diego']],
  ['17', []],
  ['-', []],
  ['BATENTE-BADGE:42', []],
  [sha256('BATENTE-BADGE:1F'), []],
])('%s finds %j', async (given, names) => {
  const found = await findInRoster({ companionId: 'gate', people }, given, async (text) => sha256(text));
  expect(found.map(({ firstName }) => firstName)).toEqual(names);
});
