import { randomUUID } from 'node:crypto';
import { ApiError, dateOfDay, describeWorkerNumber, type WorkCalendar } from '@batente/domain';
import { workerColumn, workerIn, type WorkerNumbers } from '@batente/domain/legal-files';
import type { FormerHolder } from '../../repositories/import-removals.ts';
import type { Newcomer, NumberedPerson } from '../../repositories/legal-files.ts';
import type { FormerNumbers } from '../../repositories/sealed-identities.ts';

/** How many people, and how many recorders, one file may name. It bounds the memory that reading takes. */
export const MAX_PEOPLE_OR_RECORDERS = 50_000;

export interface ImportedPerson extends WorkerNumbers {
  id: string;
  calendar: WorkCalendar;
  /** `unknown` until the file declares them. A candidate's number cannot be given to an employee. */
  status: 'staff' | 'candidate' | 'newcomer' | 'unknown';
  name: string;
  firstDay: number;
}

/** Each way in which a file may name someone. */
const columnsOf = ({ pis, cpf }: WorkerNumbers): string[] => [
  ...(pis ? [workerColumn({ pis, cpf: null })] : []),
  ...(cpf ? [workerColumn({ pis: null, cpf })] : []),
];

/** The people whom a file names: the company's own, and those whom it would add. */
export class ImportPeople {
  private readonly people = new Map<string, NumberedPerson>();
  private readonly workers = new Map<string, ImportedPerson>();

  constructor(
    people: NumberedPerson[],
    private readonly calendarOf: (personId: string) => WorkCalendar,
    private readonly movingIn: boolean,
  ) {
    for (const person of people) for (const column of columnsOf(person)) this.people.set(column, person);
  }

  /** Null when the column holds no valid PIS or CPF. */
  find(column: string): ImportedPerson | null {
    const seen = this.workers.get(column);
    if (seen) return seen;
    const numbers = workerIn(column);
    if (!numbers) return null;
    if (this.workers.size >= MAX_PEOPLE_OR_RECORDERS) throw new ApiError('import_file_too_varied');
    const worker = this.workers.get(workerColumn(numbers)) ?? this.matchOrDraft(numbers);
    this.workers.set(workerColumn(numbers), worker).set(column, worker);
    return worker;
  }

  declare(column: string, name: string): void {
    const worker = this.find(column);
    if (worker?.status === 'unknown') worker.status = 'newcomer';
    // The name is copied, because V8 keeps the whole piece of the file in memory for as long as a substring of
    // it lives.
    if (worker && name) worker.name = structuredClone(name.replace(/ +/g, ' '));
  }

  /** Those whose records are dropped: the company has no such employee, and the file adds none. */
  unmatchedIds(): string[] {
    return this.withStatus('unknown', 'candidate').map((worker) => worker.id);
  }

  /** Those who once had a number that the file uses, and that is now nobody's or someone else's. */
  formerHolders(formerNumbers: FormerNumbers[]): FormerHolder[] {
    return formerNumbers.flatMap(({ personId: holderId, ...numbers }) =>
      columnsOf(numbers).flatMap((column) => {
        const namedId = this.workers.get(column)?.id;
        return namedId && namedId !== holderId ? [{ namedId, holderId }] : [];
      }),
    );
  }

  newcomers(): Newcomer[] {
    return this.withStatus('newcomer').map(({ id, name, pis, cpf, firstDay }) => ({
      id,
      name: name || describeWorkerNumber({ pis, cpf }),
      pis,
      cpf,
      hiredOn: firstDay === Infinity ? null : dateOfDay(firstDay),
    }));
  }

  private withStatus(...statuses: ImportedPerson['status'][]): ImportedPerson[] {
    return [...new Set(this.workers.values())].filter((worker) => statuses.includes(worker.status));
  }

  private matchOrDraft(numbers: WorkerNumbers): ImportedPerson {
    const person = this.people.get(workerColumn(numbers));
    // V8 holds a new UUID as a chain of concatenated parts. Copying flattens it, which makes writing each
    // record faster.
    const id = person?.id ?? structuredClone(randomUUID());
    const calendar = this.calendarOf(id);
    const ifKnown = person?.role === 'candidate' ? 'candidate' : 'staff';
    const ifNew = this.movingIn ? 'newcomer' : 'unknown';
    const { pis, cpf } = numbers;
    return { pis, cpf, id, calendar, status: person ? ifKnown : ifNew, name: '', firstDay: Infinity };
  }
}
