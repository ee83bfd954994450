import { describe, expect, test } from 'vitest';
import { suggestFields, suggestFromPages } from './suggest-fields.ts';

const TODAY = '2027-01-07';
const BLANK = { number: null, issuedOn: null, expiresOn: null };
const CPF = '529.982.247-25';

const suggest = (...lines) => suggestFields(lines.join('\n'), TODAY);

describe('dates', () => {
  test.each([
    '12/03/2028',
    '12.03.2028',
    '12-03-2028',
    '12–03–2028',
    '12.03.28',
    '12/3/28',
    '12 / 03 / 2028',
    '12 03 2028',
    '2028-03-12',
    '12 de março de 2028',
    '12 DE MARÇO DE 2028',
    '12demarcode2028',
    '12 de março\nde 2028',
    '12/MAR/2028',
    '12 mar. 2028',
    '12 MAR/MAR 2028',
    '12 MARIMAR 2028',
    '12/MARI2028',
    '12/MARI/2028',
    '12 MARI/IMAR 2028',
    'l2/O3/2O28',
    '12/03/202B',
    '12103/2028',
    '12,03.2028',
    '12/03/2028.',
    '12/03/2028 23:59',
    '12/03/2028 9 CAT',
  ])('%j is the 12th of March', (spelling) => {
    expect(suggest(`Validade: ${spelling}`)).toEqual({ ...BLANK, expiresOn: '2028-03-12' });
  });

  test.each([
    '31/02/2028',
    '03/13/2028',
    '12/03/202',
    '12/03/20 28',
    '12/03/20_8',
    '_2/03/2028',
    '2/03/2028',
    '112/03/2028',
    '1 8/11/2028',
    '__ MAR1MAR 2028',
    '__ MAR/IMAR 2028',
    '03/2028',
    '12/03/2928',
    'indeterminada',
  ])('%j is no expiry date', (spelling) =>
    expect(suggest('ATESTADO', `Validade: ${spelling}`)).toEqual(BLANK),
  );

  test.each([
    ['DATA DE EXPEDIÇÃO 27/0UT/16', '2016-10-27', null],
    ['Expedido em 05/06/98', '1998-06-05', null],
    ['Emitida em 1º de maio de 2026, válida até 1º de maio de 2027', '2026-05-01', '2027-05-01'],
    ['EMISSÂD 01/02/2026 VALID ADE 01/02/2031', '2026-02-01', '2031-02-01'],
    ['Emissão\t01/02/2026\r\nVencimento\t01/02/2031', '2026-02-01', '2031-02-01'],
    ['Emissão ....... 01/02/2026\nValidade        01/02/2031', '2026-02-01', '2031-02-01'],
    ['Data de emissão do ASO: 01/02/2026\nValidade do exame: 01/08/2026', '2026-02-01', '2026-08-01'],
    ['VALIDADE\n\n01/02/2031\n\nEMISSÃO\n\n01/02/2026', '2026-02-01', '2031-02-01'],
    ['NASCIMENTO EMISSÃO VALIDADE\n04/07/1990 01/02/2026 01/02/2031', '2026-02-01', '2031-02-01'],
    ['Este documento é válido até\n1 de fevereiro de 2031.', null, '2031-02-01'],
    [
      '    O curso, realizado em 01/02/2026, é válido até\n    1 de fevereiro de 2031.',
      '2026-02-01',
      '2031-02-01',
    ],
    ['UF    ÓRGÃO E DATA DA EXPEDIÇÃO\nSP    01/02/26', '2026-02-01', null],
    ['Vigência: 01/02/2026 a 31/01/2027', null, '2027-01-31'],
    ['Válido de 01/02/2026 até 31/12/2026', null, '2026-12-31'],
    ['Vigência: 01/02/2026  à\n31/01/2028', null, '2028-01-31'],
    ['Validade: 31/01/2028 - 23:59', null, '2028-01-31'],
    ['ASO\nRG: 24.678.131-2  Expedição: 27/10/2016\nCampinas, 3 de dezembro de 2026', '2026-12-03', null],
    ['ASO\nValidade da CNH: 16/04/2029\nData do exame: 03/12/2026', '2026-12-03', null],
    ['Emissão      Vencimento   Total\n15/12/2026   10/01/2027   R$ 182,40', '2026-12-15', null],
    ['Validade: 01/02/2020', null, '2020-02-01'],
    ['Data do exame: 01/02/2026', '2026-02-01', null],
    ['Data do exame: 01/02/2026\nEmissão: 03/02/2026', '2026-02-03', null],
    ['Porto Alegre/RS, 3 de março de 2026.', '2026-03-03', null],
    ['CNH\n04/07/1990\n10/08/2024   09/08/2034', '2024-08-10', '2034-08-09'],
  ])('%j', (text, issuedOn, expiresOn) =>
    expect(suggest(text)).toEqual({ number: null, issuedOn, expiresOn }),
  );

  test.each([
    'Data de nascimento: 04/07/2020',
    'Nascido em Santos, 4 de julho de 1990',
    'Nascido em Santos, 4 de julho de 2020',
    'NASCIMENTO EMISSÃO\n04/07/1990',
    'NASCIMENTO      EMISSÃO\n04/07/1990',
    'EMISSÃO\n04/07/1990 01/02/2026',
    'EMISSÃO\nNASCIMENTO\n04/07/1990',
    'Emissão: __/__/____\n04/07/1990',
    'Admissão: 01/02/2020\nDemissão: 01/02/2024',
    'Validade: 2 anos\n01/02/2026',
    'VÁLIDA EM TODO O TERRITÓRIO NACIONAL\n01/02/2026',
    'NACIONALIDADE\n01/02/2026',
    '  Este certificado, cuja validade é de dois anos, atesta o curso feito na turma de\n  01/02/2026 em Santos.',
    'Emissão: 01/02/2029',
    'Emissão: 01/02/2026\nValidade: 01/02/2021',
    'Validade: 01/02/2030\nValidade: 01/02/2031',
    '01/02/2026 01/02/2031',
    'Nascimento\nData: 10/03/2020',
    'VALIDADE\n04/07/1990',
    'Válido de 01/02/2026 até 3_/01/2028',
    'Vigência inicial\n01/02/2026',
    'Validade de 2 anos a partir de\n12/03/2026',
    'ATESTADO\nAfastamento de 05/01/2027 a 12/01/2027.',
    'CARTEIRA DE IDENTIDADE\nDOC ORIGEM CN LV A12 FL 33 EXPEDIDA EM 10/08/1990',
  ])('%j is too unsure for a date', (text) => expect(suggest(text)).toEqual(BLANK));
});

describe('the number', () => {
  test.each([
    [`CADASTRO DE PESSOAS FÍSICAS\nNúmero de Inscrição\n${CPF}`, CPF],
    ['CPF: 52998224725', CPF],
    ['CADASTRO DE PESSOAS FISICAS\nS29.9B2,247-25', CPF],
    [`CARTEIRA DE IDENTIDADE\nRegistro Geral - CPF / Personal Number\n${CPF}`, CPF],
    [`Carteira de Trabalho Digital\nCPF: ${CPF}`, CPF],
    [`REGISTRO GERAL 24.678.131-x\nCPF ${CPF}\nLEI Nº 7.116 DE 29/08/83`, '24.678.131-X'],
    ['RG: MG-12.345.678', 'MG-12.345.678'],
    [`CARTEIRA NACIONAL DE HABILITAÇÃO\n${CPF}   00962920410`, '00962920410'],
    ['PASSAPORTE\nGBO031104', 'GB031104'],
    ['PASSAPORTE Nº\nFT12O456', 'FT120456'],
    ['CARTEIRA DE TRABALHO\nPIS/PASEP 120.56412.54-7\nNÚMERO    SÉRIE\n0354256   0040', '0354256'],
    ['TÍTULO ELEITORAL\nNº INSCRIÇÃO      ZONA\n9300 9600 0620    371', '930096000620'],
    ['PIS/PASEP: 12056412545', '120.56412.54-5'],
    ['CARTÃO NACIONAL DE SAÚDE\n700 0000 0000 0005', '700000000000005'],
    [
      'CERTIDÃO DE NASCIMENTO\nMATRÍCULA\n104539 01 55 2013 1 00012 021 0000123 21',
      '10453901552013100012021000012321',
    ],
    ['CERTIFICADO DE RESERVISTA\nRA 04.051.234567-8', '040512345678'],
    [
      `ATESTADO DE SAÚDE OCUPACIONAL\nNº 48213907\nCarteira de identidade 24.678.131-2, CPF ${CPF}`,
      '48213907',
    ],
    ['Rua Sete, nº 1200\nASO n° 0451/2026\nCRM nº 123456', '0451/2026'],
    ['CERTIFICADO\nConforme a Portaria nº 3.214\nCREA nº 50612345      Registro nº NR10-0077', 'NR10-0077'],
    ['Número do documento: AB-123456', 'AB-123456'],
  ])('of %j is %s', (text, number) => expect(suggest(text)).toEqual({ ...BLANK, number }));

  test.each([
    `ATESTADO\nCPF: ${CPF}\nRG nº 24.678.131-2\nCRM nº 123456`,
    `Comprovante de residência\nCPF ${CPF}\nRua Sete, nº 1200`,
    `CARTEIRA NACIONAL DE HABILITAÇÃO\nCPF\n${CPF}`,
    `CARTEIRA DE IDENTIDADE\nCPF ${CPF}`,
    'CADASTRO DE PESSOAS FÍSICAS\n529.982.247-26',
    'CPF: S29.982.247-26',
    'CADASTRO DE PESSOAS FÍSICAS\nNúmero\n529.982.24',
    'CPF: 529.982.241-25',
    'CNH\nNº REGISTRO\n00641044251',
    'PIS/PASEP: 120.56412.54-1',
    'REGISTRO GERAL 24.678.131=2',
    'ASO nº 4821 3907',
    'ATESTADO\nCRM/SP - Nº 123456',
    'DECLARAÇÃO\nRua das Flores      Nº 1250',
    'CERTIFICADO\nConforme a Portaria\nnº 3.214 do MTE',
    'CERTIFICADO\nInstrutor: Carlos   Registro: 0012345/SP',
    'Nº 4821_907',
    'Nº O56148O6',
    'Nº 039214]',
    'Nº 48.213 .907',
    'Nº 48213907\nNº 77120034',
  ])('of %j stays blank', (text) => expect(suggest(text)).toEqual(BLANK));
});

test('a driving licence with labels above their values', () => {
  expect(
    suggest(
      '          CARTEIRA NACIONAL DE HABILITAÇÃO',
      '2 e 1 NOME E SOBRENOME                       1ª HABILITAÇÃO',
      'ANA SOUZA                                    21/07/2009',
      '3 DATA, LOCAL E UF DE NASCIMENTO',
      '04/07/1990, SANTOS, SP',
      '4a DATA EMISSÃO          4b VALIDADE         ACC',
      '18/10/2021                                   D',
      '                         16/04/2026',
      '4d CPF                   5 Nº REGISTRO       9 CAT HAB',
      `${CPF}           00641044257         AB`,
    ),
  ).toEqual({ number: '00641044257', issuedOn: '2021-10-18', expiresOn: '2026-04-16' });
});

test('a passport’s machine-readable line counts only when its check digits hold', () => {
  const line = 'FT123456<3BRA9007044F3103153<<<<<<<<<<<<<<04';
  expect(suggest(line)).toEqual({ number: 'FT123456', issuedOn: null, expiresOn: '2031-03-15' });
  expect(suggest(line.replace('310315', '310316'))).toEqual(BLANK);
});

test.each([
  '',
  ' \n\n',
  'É RF SE DER BI AP\n| à ALOE 1Il/ 0O =—',
  '\u0000\ud800',
  '01/02/2026 '.repeat(50_000),
  'validade nº '.repeat(50_000),
])('empty or garbled text %# leaves the fields blank', (text) => expect(suggest(text)).toEqual(BLANK));

describe('several pages', () => {
  const front = 'CARTEIRA DE IDENTIDADE\nNome / Name\nANA SOUZA\nValidade: 18/10/2034';
  const back = `Emissão: 18/10/2024\nCPF ${CPF}`;

  test('the two sides of a card give what neither gives alone, in either order', () => {
    const whole = { number: CPF, issuedOn: '2024-10-18', expiresOn: '2034-10-18' };
    expect([suggest(front).number, suggest(back).number]).toEqual([null, null]);
    expect(suggestFromPages([front, '', back], TODAY)).toEqual(whole);
    expect(suggestFromPages([back, front, front], TODAY)).toEqual(whole);
  });

  test('a label does not reach the next page, and pages that disagree leave a blank', () => {
    expect(suggestFromPages(['EMISSÃO', '04/07/2020'], TODAY)).toEqual(BLANK);
    expect(suggestFromPages([front, 'Validade: 01/02/2031'], TODAY)).toEqual(BLANK);
  });
});
