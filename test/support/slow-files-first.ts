import { BaseSequencer, type TestSpecification } from 'vitest/node';

// The files that start several servers stand apart, so that PostgreSQL's connections suffice.
const SLOW_FILES = [
  'faults/outages',
  'api/access',
  'api/awkward-text',
  'faults/mail',
  'api/people-imports',
  'faults/availability',
  'api/people-files',
  'faults/operator',
];

/** On a first run Vitest takes the longest file for the slowest, and would end with one core at work. */
export class SlowFilesFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const slow = SLOW_FILES.flatMap((name) =>
      files.filter(({ moduleId }) => moduleId.endsWith(`/${name}.test.ts`)),
    );
    return [...new Set([...slow, ...(await super.sort(files))])];
  }
}
