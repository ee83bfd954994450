import { crcOf } from './checksums.ts';
import type { ZonedMinute } from './fields.ts';
import { employerColumns } from './heading.ts';
import { lineOf } from './layout.ts';
import { AFD_671 } from './layouts.ts';

/** What an AFD records besides punches. `authorCpf` is null when whoever made the change had none. */
export type LedgerChange =
  | { type: 'employer'; authorCpf: string | null; legalName: string; cnpj: string; address: string }
  | {
      type: 'employee';
      authorCpf: string | null;
      /** Included, altered or excluded. */
      operation: 'I' | 'A' | 'E';
      personId: string;
      name: string;
      cpf: string;
      pis: string | null;
    }
  | { type: 'service'; available: boolean };

export type LedgerEvent = LedgerChange & { nsr: number; at: ZonedMinute };

const [SERVICE_AVAILABLE, SERVICE_UNAVAILABLE] = [7, 8];

/** Puts the CRC in the blank last column of a line. */
export function withCrc(line: string): string {
  const body = line.slice(0, -4);
  return body + crcOf(body);
}

/** The event as record 2, 5 or 6 of ordinance 671. */
export function lineOfEvent(event: LedgerEvent): string {
  const { nsr, at } = event;
  if (event.type === 'service')
    return lineOf(AFD_671.event, {
      nsr,
      at,
      event: event.available ? SERVICE_AVAILABLE : SERVICE_UNAVAILABLE,
    });
  const responsible = (event.authorCpf ?? '').padStart(event.type === 'employer' ? 14 : 11, '0');
  if (event.type === 'employer') {
    const employer = { ...employerColumns(event), cei: '', workplace: event.address };
    return withCrc(lineOf(AFD_671.employer, { nsr, at, ...employer, responsible, crc: '' }));
  }
  const { operation, name, cpf } = event;
  return withCrc(
    lineOf(AFD_671.employee, {
      nsr,
      at,
      operation,
      worker: `0${cpf}`,
      name,
      otherId: '',
      responsible,
      crc: '',
    }),
  );
}
