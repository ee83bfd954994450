import type { Api, LocalFile } from '@batente/domain';
import { fileOf } from './client.ts';

// Lines are spelled out here by hand, so that the tests do not rest on the layouts that they check.

export const JOSE = { name: 'JOSÉ DA CONCEIÇÃO', pis: '12345678900', cpf: '11144477735' };
export const INES = { name: 'INÊS ARAÚJO', pis: '12034567899' };
export const STRANGER_PIS = '17000111222';

const EMPLOYER = `111222333000181${'0'.repeat(12)}`;
const DATES = '0712202608122026091220260900';
const CLOCK = '00099000010000001';
const nine = (number: number) => String(number).padStart(9, '0');

/** "07 08:00" is that time on 7 December 2026. */
const inDecember = (when: string) => `${when.slice(0, 2)}122026${when.slice(3).replace(':', '')}`;

export const afd = {
  header: (recorder = CLOCK, name = 'PADARIA SÃO JOÃO LTDA') =>
    `0000000001${EMPLOYER}${name.padEnd(150)}${recorder}${DATES}`,
  employer: (nsr: number) =>
    `${nine(nsr)}2071220260700${EMPLOYER}${'PADARIA'.padEnd(150)}${'RUA A, 1'.padEnd(100)}`,
  employee: (nsr: number, { name, pis }: typeof INES) =>
    `${nine(nsr)}5071220260700I0${pis}${name.padEnd(52)}`,
  punch: (nsr: number, when: string, worker = `0${JOSE.pis}`) => `${nine(nsr)}3${inDecember(when)}${worker}`,
  /** The counts of records 2, 3, 4 and so on. */
  trailer: (...counts: number[]) => `999999999${counts.map(nine).join('')}9`,
};

/** An AFDT or an ACJEF of records that are given without their line numbers. */
export const treated = (...records: string[]) =>
  [`1${EMPLOYER}${'PADARIA SÃO JOÃO LTDA'.padEnd(150)}${DATES}`, ...records, '9'].map(
    (record, index) => nine(index + 1) + record,
  );

/** `treatment` is the direction, the pair and the origin, such as "E01O". */
export const mark = (when: string, treatment: string, reason = '') =>
  `2${inDecember(when)}0${JOSE.pis}${CLOCK}${treatment}${reason.padEnd(100)}`;

export const textOfLines = (lines: string[]) => lines.map((line) => `${line}\r\n`).join('');

export const clockFile = (lines: string[]) => fileOf('AFD.txt', Buffer.from(textOfLines(lines), 'latin1'));

export const linesOf = ({ bytes }: { bytes: Uint8Array }) =>
  Buffer.from(bytes).toString('latin1').split('\r\n').slice(0, -1);

/** Previews a file and commits it. */
export async function importFile({ api }: { api: Api }, file: LocalFile) {
  return api.commitImport({ params: await api.previewImport({ body: file }) });
}
