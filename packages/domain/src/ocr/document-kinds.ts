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
}

export interface DocumentKind {
  title: string;
  /** What its own number may be, likeliest first. Any other number on it belongs to something else. */
  numbers: NumberKind[];
  expires?: boolean;
}

const NUMBER_SIGN = String.raw`(?:~numero|n\.?[º°o*"”ª?]\.?|n[r.]\.?)`;

/** A number of digits alone, in groups of these lengths. */
function numeric(
  label: string,
  groups: number[],
  proves?: NumberKind['proves'],
  format: (digits: string) => string = String,
): NumberKind {
  return {
    label: words(`(?:${NUMBER_SIGN} (?:d[aeo] )?)?(?:${label})(?: ${NUMBER_SIGN})?`),
    shape: groups.map((length) => `${DIGIT}{${length}}`).join(' ?[.,/-]? ?'),
    tidy: (printed) => format(asDigits(printed).replace(/\D/g, '')),
    proves,
  };
}

const CPF = numeric(
  'cpf(?: / personal number|/mf)?|~inscricao|personal number',
  [3, 3, 3, 2],
  isValidCpf,
  formatCpf,
);

const RG: NumberKind = {
  label: words(String.raw`(?:(?:~registro )?~geral|r\.?g\.?|identidade(?= n))(?: ${NUMBER_SIGN})?`),
  shape: String.raw`(?:[a-z]{2}-)?(?:\d{1,2}[.,] ?\d{3}[.,] ?\d{3}|\d{7,10})(?: ?- ?[\dx]{1,2})?`,
  tidy: (printed) => printed.replace(/ /g, '').replace(/,/g, '.'),
};

const PASSPORT: NumberKind = {
  label: words(`(?:~passaporte|~passport) ${NUMBER_SIGN}?`),
  shape: `[a-z]{2}${DIGIT}{6}`,
  tidy: (printed) => printed.slice(0, 2) + asDigits(printed.slice(2)),
  proves: () => true,
};

const PAPERS =
  '(?:aso|~atestado|~ocupacional|~certificado|~documento|~carteira|ctps|~diploma|~declaracao|~protocolo|~controle)';

/** A bare "Nº" or "Registro" counts only at the start of a cell: "CRM nº" and "Rua Sete, nº" number other things. */
const SERIAL: NumberKind = {
  label: words(
    [
      String.raw`${PAPERS}\)? ${NUMBER_SIGN}`,
      `(?:${NUMBER_SIGN}|~codigo|~registro) (?:d[aeo] )?${PAPERS}`,
      String.raw`(?<=^\s?|\s\s|\s[|-]\s)(?:(?:${NUMBER_SIGN} (?:d[eo] )?)?(?:~registro|~protocolo)(?: ${NUMBER_SIGN})?|${NUMBER_SIGN})`,
      `~registrado sob o? ${NUMBER_SIGN}`,
      `${PAPERS}(?=:)`,
    ].join('|'),
  ),
  shape: String.raw`(?:[a-z]{1,5}[-/]?)?\d[a-z\d]{0,19}(?:[./-][a-z\d]{1,12}){0,4}`,
  tidy: String,
};

const OTHER: DocumentKind = {
  title: '~comprovante de (?:residencia|endereco)|~declaracao|~diploma|fatura',
  numbers: [SERIAL],
};

/** Initials name the document only as its first word. Further on they cite another one. */
const opensWith = (initials: string): string => String.raw`(?:${initials})(?<!\w\W+\w+)`;

const KINDS: DocumentKind[] = [
  {
    title: `~nacional de ~habilitacao|~nacional de ~transito|driver ~license|${opensWith('cnh')}`,
    numbers: [numeric('~registro|cnh', [11], isValidCnh)],
    expires: true,
  },
  { title: '~passaporte|~passport|p<bra[a-z]*', numbers: [PASSPORT], expires: true },
  {
    // The national card that replaces the RG is numbered by the CPF.
    title: `~carteira de ~identidade|~cedula de ~identidade|~registro ~geral|${opensWith('rg|cin')}`,
    numbers: [RG],
    expires: true,
  },
  {
    title: `~cadastro de ~pessoas ~fisicas|(?:~inscricao|~cadastral) no cpf|${opensWith('cpf')}`,
    numbers: [CPF],
  },
  { title: '~carteira de ~trabalho ~digital', numbers: [CPF] },
  { title: `~carteira de ~trabalho|${opensWith('ctps')}`, numbers: [SERIAL] },
  {
    title: '~titulo (?:de ~eleitor|~eleitoral)',
    numbers: [numeric('~inscricao', [4, 4, 4], isValidVoterId)],
  },
  {
    title: `~integracao ~social|${opensWith('pis|nis|nit')}`,
    numbers: [numeric('pis|pasep|nis|nit', [3, 5, 2, 1], isValidPis, formatPis)],
  },
  { title: '~cartao ~nacional de saude', numbers: [numeric('cns|~cartao', [3, 4, 4, 4], isValidCns)] },
  {
    title: '~certidao de (?:~nascimento|~casamento)',
    numbers: [numeric('~matricula', [6, 2, 2, 4, 1, 5, 3, 7, 2], isValidCertidao)],
  },
  {
    title: '(?:~certificado de )?(?:~reservista|~dispensa de ~incorporacao|~alistamento)',
    numbers: [numeric('ra', [2, 3, 6, 1])],
  },
  { title: `~atestado|~certificado|~certificamos|${opensWith('aso')}`, numbers: [SERIAL], expires: true },
];

const NATIONAL_IDENTITY_SIGNS = words(
  `~geral \\W? cpf|personal ~number|~identidade ~nacional|${opensWith('cin')}`,
);

/** The kind whose title comes first, since a document may cite others further down. */
export function documentKind(page: TextPage): DocumentKind {
  const titled = KINDS.flatMap((kind) => page.find(words(kind.title)).map(({ start }) => ({ kind, start })));
  const kind = titled.sort((a, b) => a.start - b.start)[0]?.kind ?? OTHER;
  const numberedByCpf = kind.numbers.includes(RG) && page.find(NATIONAL_IDENTITY_SIGNS).length > 0;
  return { ...kind, numbers: [...new Set([...(numberedByCpf ? [CPF] : kind.numbers), SERIAL])] };
}
