import { isValidCertidao } from '@brazilian-utils/brazilian-utils/is-valid-certidao';
import { isValidCnh } from '@brazilian-utils/brazilian-utils/is-valid-cnh';
import { isValidCns } from '@brazilian-utils/brazilian-utils/is-valid-cns';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { isValidPis } from '@brazilian-utils/brazilian-utils/is-valid-pis';
import { isValidVoterId } from '@brazilian-utils/brazilian-utils/is-valid-voter-id';
import { formatCpf, formatPis } from '../identifiers.ts';
import { asDigits, DIGIT } from './digits.ts';
import { type TextPage, words } from './page.ts';

export interface NumberKind {
  label: string;
  shape: string;
  /** The number as it is usually written. */
  tidy(printed: string): string;
  /** Whether a number is surely of this kind, even if its label was not read. */
  proves?(number: string): boolean;
  /** With check digits, a number that fails `proves` was misread and is not suggested. */
  hasCheckDigits?: boolean;
}

export interface DocumentKind {
  title: string;
  /** Any other kind of number on it belongs to something else. */
  number: NumberKind;
  expires?: boolean;
}

const NUMBER_SIGN = String.raw`(?:~numero|n\.?[º°o*"”ª?]\.?|n[r.]\.?)`;

// A bare "Nº" counts only at the start of a cell: "CRM nº" and "Rua Sete, nº" number other things.
const CELL_START = String.raw`(?<=^\s?|\s\s|\s[|-]\s)`;

const numberOf = (names: string): string =>
  words(`(?:${NUMBER_SIGN} (?:d[aeo] )?)?(?:${names})(?: ${NUMBER_SIGN})?|${CELL_START}${NUMBER_SIGN}`);

/** A number of digits alone, in groups of these lengths. */
function numeric(
  label: string,
  groups: number[],
  proves?: NumberKind['proves'],
  format: (digits: string) => string = String,
): NumberKind {
  return {
    label: numberOf(label),
    shape: groups.map((length) => `${DIGIT}{${length}}`).join(' ?[.,/-]? ?'),
    tidy: (printed) => format(asDigits(printed).replace(/\D/g, '')),
    proves,
    hasCheckDigits: Boolean(proves),
  };
}

const CPF = numeric(
  'cpf(?: / personal number|/mf)?|~inscricao|personal number',
  [3, 3, 3, 2],
  isValidCpf,
  formatCpf,
);

const RG: NumberKind = {
  label: numberOf(String.raw`(?:~registro )?~geral|r\.?g\.?|identidade(?= n)`),
  shape: String.raw`(?:[a-z]{2}-)?(?:\d{1,2} ?[.,] ?\d{3} ?[.,] ?\d{3}|\d{7,10})(?: ?- ?[\dx]{1,2})?`,
  tidy: (printed) => printed.replace(/ /g, '').replace(/,/g, '.'),
  // Each state has its own check digit, or none, so only the shape can tell.
  proves: (number) => /^\d\d\.\d{3}\.\d{3}-.$/.test(number),
};

const PASSPORT: NumberKind = {
  label: numberOf('~passaporte|~passport'),
  // A zero after letters is often read twice, as "O0".
  shape: `[a-z]{2}(?:o(?=0))?${DIGIT}{6}`,
  tidy: (printed) => printed.slice(0, 2) + asDigits(printed.slice(-6)),
  proves: () => true,
};

const PAPERS =
  '(?:aso|~atestado|~ocupacional|~certificado|~documento|~carteira|ctps|~diploma|~declaracao|~protocolo|~controle)';

// A line's end or a column may part a "Nº" from the address, signer or law that it numbers.
const OF_NOTHING_ELSE = String.raw`(?<!\b(?:(?:rua|av|avenida|endereco|instrutora?|responsavel)\b.{0,80}|(?:crm|crea|coren|rg|cnpj|lei|portaria|decreto|resolucao)\b\S{0,4}\W{1,80}))`;

const SERIAL: NumberKind = {
  label: words(
    [
      String.raw`${PAPERS}\)? ${NUMBER_SIGN}`,
      `(?:${NUMBER_SIGN}|~codigo|~registro) (?:d[aeo] )?${PAPERS}`,
      `${CELL_START}(?=\\w)${OF_NOTHING_ELSE}(?:(?:${NUMBER_SIGN} (?:d[eo] )?)?(?:~registro|~protocolo)(?: ${NUMBER_SIGN})?|${NUMBER_SIGN})`,
      `~registrado sob o? ${NUMBER_SIGN}`,
      `${PAPERS}(?=:)`,
    ].join('|'),
  ),
  shape: String.raw`(?:[a-z]{1,5}[-/]?)?\d[a-z\d]{0,19}(?:[./-][a-z\d]{1,12}){0,4}`,
  tidy: (printed) => printed.replace(/(?<![a-z])o(?=\d)/g, '0'),
};

const OTHER: DocumentKind = {
  title: '~comprovante de (?:residencia|endereco)|~declaracao|~diploma|fatura',
  number: SERIAL,
};

/** Initials name the document only as its first word. Further on they cite another one. */
const opensWith = (initials: string): string => String.raw`(?:${initials})(?<!\w\W+\w+)`;

const KINDS: DocumentKind[] = [
  {
    title: `~nacional de ~habilitacao|~nacional de ~transito|driver ~license|${opensWith('cnh')}`,
    number: numeric('~registro|cnh', [11], isValidCnh),
    expires: true,
  },
  { title: '~passaporte|~passport|p<bra[a-z]*', number: PASSPORT, expires: true },
  {
    title: `~carteira de ~identidade|~cedula de ~identidade|~registro ~geral|${opensWith('rg|cin')}`,
    number: RG,
    expires: true,
  },
  {
    title: `~cadastro de ~pessoas ~fisicas|(?:~inscricao|~cadastral) no cpf|${opensWith('cpf')}`,
    number: CPF,
  },
  { title: '~carteira de ~trabalho ~digital', number: CPF },
  { title: `~carteira de ~trabalho|${opensWith('ctps')}`, number: SERIAL },
  {
    title: '~titulo (?:de ~eleitor|~eleitoral)',
    number: numeric('~inscricao', [4, 4, 4], isValidVoterId),
  },
  {
    title: `~integracao ~social|${opensWith('pis|nis|nit')}`,
    number: numeric('pis|pasep|nis|nit', [3, 5, 2, 1], isValidPis, formatPis),
  },
  { title: '~cartao ~nacional de saude', number: numeric('cns|~cartao', [3, 4, 4, 4], isValidCns) },
  {
    title: '~certidao de (?:~nascimento|~casamento)',
    number: numeric('~matricula', [6, 2, 2, 4, 1, 5, 3, 7, 2], isValidCertidao),
  },
  {
    title: '(?:~certificado de )?(?:~reservista|~dispensa de ~incorporacao|~alistamento)',
    number: numeric('ra', [2, 3, 6, 1]),
  },
  { title: `~atestado|~certificado|~certificamos|${opensWith('aso')}`, number: SERIAL, expires: true },
];

// The national card that replaces the RG has the same title, but is numbered by the CPF.
const NATIONAL_IDENTITY_SIGNS = words(
  `~geral \\W? cpf|personal ~number|nome / name|sexo / sex|date of birth|~identidade ~nacional|${opensWith('cin')}`,
);

/** A certificate names its holder's identity card, and that card names the record that it was made from. */
export function citesAnother({ number }: DocumentKind, text: string): boolean {
  return (number === SERIAL ? /\b(rg|cnh|identidade)\b/ : /\borigem\b/).test(text);
}

/** The kind whose title comes first, since a document may cite others further down. */
export function documentKind(page: TextPage): DocumentKind {
  const titled = KINDS.flatMap((kind) => page.find(words(kind.title)).map(({ start }) => ({ kind, start })));
  const kind = titled.sort((a, b) => a.start - b.start)[0]?.kind ?? OTHER;
  const numberedByCpf = kind.number === RG && page.find(NATIONAL_IDENTITY_SIGNS).length > 0;
  return numberedByCpf ? { ...kind, number: CPF } : kind;
}
