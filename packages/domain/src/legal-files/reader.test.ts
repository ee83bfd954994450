import { crc16, crc16ccitt, crc16kermit, crc16modbus } from 'crc';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { afd, INES, JOSE, mark, textOfLines, treated } from '../../../../test/support/clock-files.ts';
import { minuteOf } from '../time/calendar.ts';
import { LegalFileReader, recorderOf, refusalOfOpening, workerIn } from './formats.ts';

function read(content: string | string[], pieceLength = Infinity) {
  const text = Array.isArray(content) ? textOfLines(content) : content;
  const found = { recorders: [], entries: [], errors: [], warnings: [] };
  const reader = new LegalFileReader({
    source: (_line, source) => found.recorders.push(recorderOf(source)),
    entry: (_line, entry) => found.entries.push(entry),
    error: (line, code) => found.errors.push(`${line} ${code}`),
    warning: (line, code) => found.warnings.push(`${line} ${code}`),
  });
  for (let at = 0; at < text.length; at += pieceLength) reader.push(text.slice(at, at + pieceLength));
  reader.end();
  return { ...found, kind: reader.kind };
}

const savedAsUtf8 = (text: string) => Buffer.from(text).toString('latin1');
const sealedWith = (crc) => (line: string) =>
  line + crc(Buffer.from(line, 'latin1')).toString(16).padStart(4, '0');

const PUNCHES = [
  afd.punch(4, '07 08:00'),
  afd.punch(5, '07 08:03', `0${INES.pis}`),
  afd.punch(6, '07 17:00'),
];
const ADJUSTMENT = '0000000034071220260700071220260701';
const CLEAN = [
  afd.header(),
  afd.employer(1),
  afd.employee(2, JOSE),
  ADJUSTMENT,
  ...PUNCHES,
  afd.trailer(1, 3, 1, 1),
];
const clean = read(CLEAN);
const punches = clean.entries.slice(1);

test('a clean AFD', () => {
  expect(clean).toMatchObject({
    kind: 'afd',
    errors: [],
    warnings: [],
    recorders: ['1122233300018100099000010000001'],
  });
  expect(clean.entries).toMatchObject([
    { type: 'employee', worker: '012345678900', name: 'JOSÉ DA CONCEIÇÃO' },
    { type: 'punch', worker: '012345678900', nsr: 4, minute: minuteOf('2026-12-07T08:00Z'), isMoment: false },
    { nsr: 5 },
    { nsr: 6 },
  ]);
});

test.each([
  ['LF only, with no last line end', CLEAN.join('\n')],
  ['CR only', `${CLEAN.join('\r')}\r`],
  ['trailing blanks trimmed', CLEAN.map((line) => line.trimEnd())],
  ['trailing blanks added', CLEAN.map((line) => `${line}  `)],
  ['blank lines and an end-of-file mark', `${CLEAN.join('\r\n \r\n')}\r\n\x1a`],
  ['a header that starts in 2070', CLEAN.with(0, afd.header().replace('07122026', '01012070'))],
  ['a header with no dates', CLEAN.with(0, afd.header().slice(0, 204).padEnd(232, '0'))],
  ['the file name as the last line', [...CLEAN, 'A1'.repeat(50), 'AFD00099000010000001.txt']],
  ['a signature in base64', [...CLEAN, 'q83vEjRWeJC+/w=='.padEnd(100)]],
  ['a signature of zeros', [...CLEAN, '0'.repeat(100)]],
  ['a signature that opens like a record', [...CLEAN, '5'.repeat(100)]],
])('reads the same with %s', (_name, content) => {
  expect(read(content)).toEqual(clean);
});

test.each([
  ['as it is', (text) => text],
  ['with a byte order mark', (text) => `\ufeff${text}`],
  ['with its blanks trimmed', (text) => text.replace(/ +\r/g, '\r')],
])('a file saved again as UTF-8 %s keeps its punches, and warns of the names that it loses', (_how, edit) => {
  // Four accents make this header as long as Inmetro's.
  const lines = CLEAN.with(0, afd.header(undefined, 'CONFECÇÕES SÃO JOÃO'));
  expect(read(savedAsUtf8(edit(textOfLines(lines))))).toEqual({
    ...clean,
    entries: [{ ...clean.entries[0], name: '' }, ...punches],
    warnings: ['1 other_encoding', '3 other_encoding'],
  });
});

test('blanks after a record are ignored, but the one that ends a PIS is kept', () => {
  const lines = [afd.header(), ...PUNCHES, afd.punch(7, '08 08:00', `${JOSE.pis} `), afd.trailer(0, 4, 0, 0)];
  expect(read(lines).entries.at(-1)).toMatchObject({ nsr: 7, worker: `${JOSE.pis} ` });
  for (const padding of [' ', '    ', '\t', '\0'])
    expect(read(lines.map((line) => line + padding))).toEqual(read(lines));
});

test('a missing header or trailer and wrong counts are only warned of', () => {
  expect(read(PUNCHES)).toMatchObject({
    entries: punches,
    recorders: [null],
    errors: [],
    warnings: ['1 no_header', '3 no_trailer'],
  });
  expect(read(CLEAN.toSpliced(4, 1))).toMatchObject({ errors: [], warnings: ['7 wrong_counts'] });
});

test('each header starts a recorder, even after a signature, and no punch is taken for a signature', () => {
  const joined = read([
    ...CLEAN,
    'A1'.repeat(50),
    afd.header('9'.repeat(17)),
    afd.trailer(0, 0, 0, 0),
    ...PUNCHES,
  ]);
  expect(joined).toMatchObject({ recorders: [...clean.recorders, null, null], errors: [] });
  expect(joined.entries).toEqual([...clean.entries, ...punches]);
});

test('each bad line is named with its cause, and spoils no other', () => {
  const [punch] = PUNCHES;
  const bad = [
    punch.slice(0, -1),
    `${punch}0`,
    `${punch}0000`,
    punch.replace('0712', '3102'),
    afd.punch(9, '07 24:00'),
  ];
  const { entries, errors } = read([
    'Marcações de dezembro',
    afd.header(),
    ...bad,
    `X${punch.slice(1)}`,
    ...PUNCHES,
  ]);
  expect(errors).toEqual([
    '1 unknown_record',
    '3 bad_length',
    '4 bad_length',
    '5 bad_length',
    '6 bad_date',
    '7 bad_date',
    '8 bad_field',
  ]);
  expect(entries).toEqual(punches);
});

describe('Inmetro 595', () => {
  const fileWith = (crc) => [
    ...[afd.header(), `${afd.employee(2, JOSE)}0021${JOSE.cpf}`, ADJUSTMENT + JOSE.cpf, ...PUNCHES].map(
      sealedWith(crc),
    ),
    '000000007607122026171002',
    afd.trailer(0, 3, 1, 1, 1),
  ];

  test.each([crc16kermit, crc16modbus, crc16ccitt])(
    'finds the maker’s CRC and rejects a damaged line',
    (crc) => {
      const lines = fileWith(crc);
      expect(read(lines)).toEqual(clean);
      expect(read(lines.map((line) => line.toUpperCase()))).toEqual(clean);
      expect(read(lines.with(3, lines[3].replace('0800', '0900'))).errors).toEqual(['4 bad_checksum']);
    },
  );

  test('only warns when no CRC fits', () => {
    expect(read(fileWith(crc16))).toEqual({ ...clean, warnings: ['2 unknown_checksum'] });
  });

  test('checks lines far into a file', () => {
    const lines = Array.from({ length: 1500 }, (_, nsr) => afd.punch(nsr, '07 08:00')).map(
      sealedWith(crc16modbus),
    );
    expect(read(lines.with(1400, lines[1400].replace('0800', '0900'))).errors).toEqual(['1401 bad_checksum']);
  });
});

test('ordinance 671 gives moments and CPFs, from hardware and from software', () => {
  const at = '2026-12-07T08:00:00-0400';
  const header = `0000000001111222333000181${' '.repeat(14)}${'PADARIA'.padEnd(150)}5120270000001    2026-12-072026-12-07${at}004111222333000181${' '.repeat(30)}`;
  const lines = [
    ...[header, `0000000013${at}0${JOSE.cpf}`, `0000000023${at}${JOSE.cpf} `].map(sealedWith(crc16kermit)),
    `0000000037${at}0${JOSE.cpf}${at}010${'a'.repeat(64)}`,
    afd.trailer(0, 2, 0, 0, 0, 1),
  ];
  const punch = {
    type: 'punch',
    worker: `9${JOSE.cpf}`,
    minute: minuteOf('2026-12-07T12:00Z'),
    isMoment: true,
  };
  expect(read(lines)).toEqual({
    ...clean,
    recorders: ['1122233300018100005120270000001'],
    entries: [1, 2, 3].map((nsr) => ({ ...punch, nsr })),
  });
});

test('an AFDT may stop its lines at the reason, and repeat a number in its trailer', () => {
  const lines = treated(
    mark('07 08:00', 'E01O'),
    mark('07 09:00', 'D01O', 'Engano'),
    mark('07 12:00', 'S01P'),
    mark('07 17:00', 'S02I', 'Esqueceu'),
  );
  const afdt = read(lines);
  expect(afdt).toMatchObject({ kind: 'afdt', errors: [], warnings: [] });
  expect(afdt.entries).toMatchObject([
    { type: 'counted' },
    { type: 'disregarded', reason: 'Engano' },
    { type: 'added' },
  ]);
  expect(read(lines.map((line) => line.trimEnd()).with(-1, '0000000059'))).toEqual(afdt);
});

test('an ACJEF may have schedules with several breaks, and blanks for what is unused', () => {
  const shift = `30${JOSE.pis}07122026082500010735000001000500D${'00000000N'.repeat(3)}002510000`;
  const withBlanks = shift.replaceAll('00000000N', ' '.repeat(9)).replace(/10000$/, ' '.repeat(5));
  const bad = [shift.slice(0, -5), shift.replace('01000500', '01750500'), shift.replace('N', '\0')];
  const entry = { type: 'totals', totals: { firstEntry: 505, workedMin: 515, missingMin: 25 } };
  expect(read(treated('20001080017001200130015001515', shift, withBlanks, ...bad))).toMatchObject({
    kind: 'acjef',
    entries: [entry, entry],
    errors: ['5 bad_length', '6 bad_field', '7 bad_field'],
    warnings: [],
  });
});

test.each([
  ['012345678900', { pis: JOSE.pis, cpf: null }],
  ['12345678900 ', { pis: JOSE.pis, cpf: null }],
  ['911144477735', { pis: null, cpf: JOSE.cpf }],
  ['811144477730', { pis: null, cpf: JOSE.cpf }],
  ...['012345678901', '111111111111', '000000000000', '811144477731', '912345678900'].map((column) => [
    column,
    null,
  ]),
])('the worker column %j holds %j', (column, numbers) => {
  expect(workerIn(column)).toEqual(numbers);
});

test('damage never makes the reader throw, and how the text is cut into pieces changes nothing', () => {
  const original = textOfLines([
    ...CLEAN,
    ...PUNCHES.map(sealedWith(crc16kermit)),
    ...treated(mark('07 08:00', 'E01O')),
  ]);
  const byte = fc.oneof(
    fc.constantFrom(...'0123456789 -\r\n'),
    fc.nat(255).map((code) => String.fromCharCode(code)),
  );
  const edit = fc.tuple(
    fc.nat(original.length),
    fc.nat(40),
    fc.string({ unit: byte }),
    fc.constantFrom(1, 1, 1, 300),
  );
  fc.assert(
    fc.property(fc.array(edit), fc.integer({ min: 1, max: 300 }), (edits, pieceLength) => {
      const text = edits.reduce(
        (text, [at, cut, added, times]) => text.slice(0, at) + added.repeat(times) + text.slice(at + cut),
        original,
      );
      refusalOfOpening(text);
      expect(read(text, pieceLength)).toEqual(read(text));
    }),
    { numRuns: 1000 },
  );
});
