import { suggestFields, suggestFromPages } from '@batente/domain';
import sharp from 'sharp';
import { openPhoneEngines, openWebEngines } from '../support/engines.ts';
import { plainPhoto } from '../support/uploads.ts';
import { expect, test } from './fixtures.ts';

const TODAY = '2027-01-07';

const photoOf = (jpeg: Buffer) => ({ uri: `data:image/jpeg;base64,${jpeg.toString('base64')}` });

const cell = (label, value) =>
  `<td style="border: 1px solid; padding: 6px 10px"><small>${label}</small><br><b>${value}</b>`;
const LICENCE = `<body style="background: #543; font: 28px sans-serif">
  <table style="margin: 150px auto; border-spacing: 20px; background: #e3efdc; rotate: 6deg">
    <tr><th colspan="3">CARTEIRA NACIONAL DE HABILITAÇÃO
    <tr>${cell('NASCIMENTO', '04/07/1990')}${cell('DATA EMISSÃO', '18/10/2024')}${cell('VALIDADE', '16/04/2033')}
    <tr>${cell('CPF', '529.982.247-25')}${cell('Nº REGISTRO', '00641044257')}${cell('CATEGORIA', 'AB')}
  </table>
  <div style="position: fixed; inset: 0; background: linear-gradient(100deg, #0000 55%, #0008 60%)"></div>`;

test('the phone’s page reads a tilted, shadowed and turned document with no network', async ({
  browser,
  page,
}) => {
  await page.setContent(LICENCE);
  const sideways = await sharp(await page.screenshot())
    .rotate(270)
    .jpeg({ quality: 70 })
    .toBuffer();
  const engines = await openPhoneEngines(browser, 'ocr');
  try {
    const text = await engines.ocrEngine.read(photoOf(sideways));
    expect(suggestFields(text, TODAY)).toEqual({
      number: '00641044257',
      issuedOn: '2024-10-18',
      expiresOn: '2033-04-16',
    });

    const smeared = await sharp(sideways).blur(9).toBuffer();
    const garbled = await engines.ocrEngine.read(photoOf(smeared));
    expect(suggestFields(garbled, TODAY)).toEqual({ number: null, issuedOn: null, expiresOn: null });

    expect(engines.requests).toEqual([]);
    await expect.poll(() => engines.context.pages().length, 'the engine is ended after each read').toBe(0);
  } finally {
    await engines.close();
  }
});

test('both sides of an identity card are read together, in either order', async ({ browser, page }) => {
  const sides = [
    `<tr><th colspan="2">REPÚBLICA FEDERATIVA DO BRASIL<br>CARTEIRA DE IDENTIDADE
     <tr>${cell('Nome / Name', 'MARINA EXEMPLO LUZ')}${cell('Registro Geral - CPF / Personal Number', '529.982.247-25')}
     <tr>${cell('Data de Nascimento / Date of Birth', '04/07/1990')}${cell('Validade / Expiry', '09/05/2035')}`,
    `<tr>${cell('Filiação / Filiation', 'ANA EXEMPLO LUZ')}${cell('Órgão Expedidor / Card Issuer', 'SSP SP')}
     <tr>${cell('Local / Place of Issue', 'SÃO PAULO')}${cell('Data de Emissão / Issue Date', '09/05/2025')}
     <tr><td colspan="2">VÁLIDA EM TODO O TERRITÓRIO NACIONAL - LEI Nº 7.116, DE 29 DE AGOSTO DE 1983`,
  ];
  const engines = await openWebEngines(browser, 'ocr');
  try {
    const texts: string[] = [];
    for (const rows of sides) {
      await page.setContent(LICENCE.replace(/<tr>.*(?=<\/table>)/s, rows));
      texts.push(await engines.ocrEngine.read(photoOf(await page.screenshot({ type: 'jpeg' }))));
    }
    for (const pages of [texts, texts.toReversed()])
      expect(suggestFromPages(pages, TODAY), pages.join('\n')).toEqual({
        number: '529.982.247-25',
        issuedOn: '2025-05-09',
        expiresOn: '2035-05-09',
      });
  } finally {
    await engines.close();
  }
});

test('the web worker reads nothing in an empty or broken image, and fails when a file does not load', async ({
  browser,
}) => {
  const engines = await openWebEngines(browser, 'ocr');
  try {
    const empty = photoOf(await plainPhoto().jpeg().toBuffer());
    expect(await engines.ocrEngine.read(empty)).toBe('');
    expect(await engines.ocrEngine.read(photoOf(Buffer.from('not a photo')))).toBe('');

    await engines.context.route(/traineddata/, (route) => route.abort());
    await expect(engines.ocrEngine.read(empty)).rejects.toThrow(/fetch/);
  } finally {
    await engines.close();
  }
});

for (const [host, openEngines] of Object.entries({ phone: openPhoneEngines, web: openWebEngines })) {
  test(`the ${host} engine reads a PDF's text layer, and nothing in a scan`, async ({ browser, page }) => {
    async function pdfOf(html: string) {
      await page.setContent(html);
      return { uri: `data:application/pdf;base64,${(await page.pdf()).toString('base64')}` };
    }
    const engines = await openEngines(browser, 'pdf');
    try {
      const text = await engines.ocrEngine.readPdf(await pdfOf(LICENCE.replace('rotate: 6deg', '')));
      expect(suggestFields(text, TODAY)).toEqual({
        number: '00641044257',
        issuedOn: '2024-10-18',
        expiresOn: '2033-04-16',
      });

      const scan = await pdfOf(`<img src="${photoOf(await plainPhoto().jpeg().toBuffer()).uri}">`);
      expect(await engines.ocrEngine.readPdf(scan)).toBe('');
      await expect(engines.ocrEngine.readPdf({ uri: 'data:,%25PDF-broken' })).rejects.toThrow();
    } finally {
      await engines.close();
    }
  });
}
