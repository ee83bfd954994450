import { cpf, formatCpf, formatPis, pis } from '../identifiers.ts';

export interface WorkerNumbers {
  pis: string | null;
  cpf: string | null;
}

/** "PIS 123.45678.90-0", or the CPF of someone with no PIS. */
export function describeWorkerNumber(numbers: WorkerNumbers): string {
  return numbers.pis ? `PIS ${formatPis(numbers.pis)}` : `CPF ${formatCpf(numbers.cpf ?? '')}`;
}

/** How ordinance 1510's files name a worker: `0` and the PIS or, for someone with none, `9` and the CPF. */
export function workerColumn(numbers: WorkerNumbers): string {
  return numbers.pis ? `0${numbers.pis}` : `9${numbers.cpf}`;
}

/** Ordinance 671 has only CPFs, after a zero or before a blank. */
export function workerColumnOf671(column: string): string {
  return workerColumn({ pis: null, cpf: column.endsWith(' ') ? column.trimEnd() : column.replace(/^0/, '') });
}

const asPis = (number: string): WorkerNumbers | null =>
  pis.safeParse(number).success ? { pis: number, cpf: null } : null;

const asCpf = (number: string): WorkerNumbers | null =>
  cpf.safeParse(number).success ? { pis: null, cpf: number } : null;

/** The column's form says which number it is, since one in ten passes the check digits of both. */
export function workerIn(column: string): WorkerNumbers | null {
  if (/^\d{11} $/.test(column)) return asPis(column.trimEnd());
  if (/^0\d{11}$/.test(column)) return asPis(column.slice(1));
  if (/^9\d{11}$/.test(column)) return asCpf(column.slice(1));
  if (!/^8\d{11}$/.test(column) || !asPis(column.slice(1))) return null;
  // For clocks that insist on a valid PIS, a PIS check digit stands in place of the CPF's last one.
  return [...'0123456789'].map((digit) => asCpf(column.slice(1, 11) + digit)).find(Boolean) ?? null;
}
