import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { fileOf } from './client.ts';
import type { Member } from './company.ts';

export const csvOf = (...lines: string[]) => fileOf('people.csv', lines.join('\r\n'));

const FIRST_NAMES = [
  'Antônio',
  'Beatriz',
  'Cícero',
  'Dalva',
  'Edmílson',
  'Fátima',
  'Genivaldo',
  'Iara',
  'Josué',
  'Lúcia',
  'Moisés',
];
const SURNAMES = [
  'Araújo',
  'Brandão',
  'da Conceição',
  'Falcão',
  'Gonçalves',
  'Lima',
  'Magalhães',
  'Nóbrega',
  'Peçanha',
  'Simões',
  'Viana',
];

/** A header and invented people with no e-mail. */
export function inventedRows(count: number) {
  const cpfs = new Set<string>();
  while (cpfs.size < count) cpfs.add(generateCpf());
  const people = [...cpfs].map((cpf, index) => [
    `${FIRST_NAMES[index % 11]} ${SURNAMES[Math.floor(index / 11) % 11]}`,
    cpf,
    String(1000 + index),
    'Operação de caixa',
    '04/03/2024',
  ]);
  return [['Nome', 'CPF', 'Matrícula', 'Cargo', 'Admissão'], ...people];
}

export const previewLines = (hr: Pick<Member, 'api'>, ...lines: string[]) =>
  hr.api.previewPeopleImport({ body: csvOf(...lines) });

export async function importLines(hr: Pick<Member, 'api'>, ...lines: string[]) {
  const { id } = await previewLines(hr, ...lines);
  return hr.api.commitPeopleImport({ params: { id }, query: {} });
}
