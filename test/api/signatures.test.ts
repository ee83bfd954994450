import { execFileSync } from 'node:child_process';
import { DAY_MS } from '@batente/domain';
import { unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { loadSigner } from '../../backend/src/signing/certificate.ts';
import { OPERATOR_SETTINGS } from '../../dev/server/settings.ts';
import { createCertificates, SIGNER_NAME } from '../support/certificates.ts';
import { afd, clockFile, importFile, INES, JOSE } from '../support/clock-files.ts';
import { COMPANY, createCompany } from '../support/company.ts';
import { punchAt } from '../support/days.ts';
import { addBranch, BRANCH } from '../support/ledger.ts';
import { useServer } from './use-server.ts';

const certificates = createCertificates();
afterAll(certificates.remove);
const server = await useServer({ variables: { ...OPERATOR_SETTINGS, ...certificates.pfx() } });

const { company, hr, addEmployee } = await createCompany(server);
const jose = await addEmployee(JOSE);
const [punch] = await punchAt(server, jose, 7, '08:00');

const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };
const AFD = `AFD5120270000001${COMPANY.cnpj}REP_P.txt`;
const AEJ = `AEJ_${COMPANY.cnpj}_2026-12-01_2026-12-31.txt`;

const textOfPdf = (bytes) => String(execFileSync('pdftotext', ['-layout', certificates.save(bytes), '-']));

function withChangedByte(bytes, at) {
  const changed = bytes.slice();
  changed[at] ^= 1;
  return changed;
}

test.each([
  ['AES', {}],
  ['AES with accents in its password', { password: 'coração' }],
  ['RC2 and 3DES', { password: 'coração', options: '-legacy -certfile authority.pem' }],
])('files and receipts are signed with a .pfx of %s, and a changed byte is rejected', async (_kind, pfx) => {
  server.context.signer = await loadSigner(certificates.pfx(pfx));
  const query = { ...DECEMBER, layout: '671', signed: 'true' };
  for (const [route, name] of [
    ['exportAfd', AFD],
    ['exportAej', AEJ],
  ]) {
    const {
      [name]: file,
      [`${name}.p7s`]: signature,
      ...others
    } = unzipSync((await hr.api[route]({ query })).bytes);
    expect([certificates.opensslAccepts(file, signature), others]).toEqual([true, {}]);
    expect(certificates.opensslAccepts(withChangedByte(file, 40), signature)).toBe(false);
  }

  const { bytes } = await jose.api.getReceiptPdf({ params: punch });
  expect(certificates.checkPdf(bytes)).toEqual({ pdfsig: true, openssl: true });
  const tampered = withChangedByte(bytes, Buffer.from(bytes).indexOf('Batente'));
  expect(certificates.checkPdf(tampered)).toEqual({ pdfsig: false, openssl: false });
});

test('a receipt has all that the ordinance asks of it', async () => {
  const { seal } = await jose.api.getReceipt({ params: punch });
  const text = textOfPdf((await jose.api.getReceiptPdf({ params: punch })).bytes);
  for (const part of [
    'Comprovante de Registro de Ponto do Trabalhador',
    '07/12/2026',
    '08:00:00',
    JOSE.name,
    '111.444.777-35',
    '11.222.333/0001-81',
    'Matriz',
    '5120270000001',
    seal,
    `Digitally signed by ${SIGNER_NAME}`,
  ])
    expect(text).toContain(part);
});

test('once the certificate has expired, files and receipts come unsigned and say so', async () => {
  server.clock.advance(400 * DAY_MS);
  expect((await hr.api.getRecord671({ params: company })).certificate).toMatchObject({
    name: SIGNER_NAME,
    expired: true,
  });
  const files = unzipSync((await hr.api.exportAej({ query: { ...DECEMBER, signed: 'true' } })).bytes);
  expect(Object.keys(files)).toEqual([AEJ, `SEM_ASSINATURA_${AEJ}`]);
  const { bytes } = await jose.api.getReceiptPdf({ params: punch });
  expect(textOfPdf(bytes)).toContain('This receipt is unsigned');
  expect(Buffer.from(bytes).includes('ByteRange')).toBe(false);
});

test.each([
  [
    'a wrong password',
    () => ({ ...certificates.pfx(), SIGNING_PFX_PASSWORD: 'other' }),
    /^SIGNING_PFX_PASSWORD is not/,
  ],
  [
    'no such file',
    () => ({ SIGNING_PFX: `${certificates.pfx().SIGNING_PFX}.gone` }),
    /^SIGNING_PFX cannot be used/,
  ],
  [
    'a file of another kind',
    () => ({ SIGNING_PFX: certificates.save(Buffer.from('text')) }),
    /^SIGNING_PFX cannot be used/,
  ],
  [
    'a file with no key',
    () => certificates.pfx({ options: '-nokeys' }),
    /^SIGNING_PFX cannot be used: it holds no RSA key/,
  ],
])('%s is refused under the name of its setting', async (_fault, settings, message) => {
  await expect(loadSigner(settings())).rejects.toThrow(message);
});

test('an inspector gets one download: signed files, timesheets and the clocks’ files as they were imported', async () => {
  const branch = await addBranch(hr);
  await addEmployee({ ...INES, establishmentId: branch.id });
  const clock = clockFile([afd.header(), afd.punch(1, '08 08:00'), 'a damaged line']);
  await importFile(hr, clock);
  await hr.api.previewImport({ body: clockFile([afd.header(), afd.punch(2, '09 08:00')]) });
  const download = async (query) => unzipSync((await hr.api.exportInspection({ query })).bytes);

  const files = await download(DECEMBER);
  expect(Object.keys(files)).toEqual([
    AFD,
    `${AFD}.p7s`,
    AEJ,
    `${AEJ}.p7s`,
    'espelhos_de_ponto.pdf',
    'relogios/1/AFD.txt',
    'LEIAME.txt',
  ]);
  for (const name of [AFD, AEJ])
    expect(certificates.opensslAccepts(files[name], files[`${name}.p7s`])).toBe(true);
  expect(files['relogios/1/AFD.txt']).toEqual(new Uint8Array(await clock.blob.arrayBuffer()));
  const timesheets = textOfPdf(files['espelhos_de_ponto.pdf']);
  expect([timesheets.includes(JOSE.name), timesheets.includes(INES.name)]).toEqual([true, false]);

  for (const query of [
    { ...DECEMBER, establishmentId: branch.id },
    { from: '2025-11-01', to: '2025-11-30' },
  ])
    expect(Object.keys(await download(query)).join()).not.toContain('relogios');
});

test('the download of an establishment with nobody in it has nobody else’s records', async () => {
  const { id } = await hr.api.createEstablishment({ body: { ...BRANCH, cnpj: '11222333000343' } });
  const { bytes } = await hr.api.exportInspection({ query: { ...DECEMBER, establishmentId: id } });
  const { 'espelhos_de_ponto.pdf': timesheets, ...others } = unzipSync(bytes);
  expect(textOfPdf(timesheets)).not.toContain(JOSE.name);
  expect(Buffer.concat(Object.values(others)).toString('latin1')).not.toContain(JOSE.cpf);
});
