import { randomUUID } from 'node:crypto';
import { DAY_MS, MAX_PHOTO_SIDE, routes } from '@batente/domain';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { inTransaction } from '../../backend/src/context.ts';
import { uploadJobs } from '../../backend/src/jobs/uploads.ts';
import { claimUploads, describeUploads, ownUploads } from '../../backend/src/services/uploads.ts';
import { fileOf, send } from '../support/client.ts';
import { createCompany } from '../support/company.ts';
import { executableBytes, MB, pdfBytes, plainPhoto, uploadPdf } from '../support/uploads.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const company = await createCompany(server);
const ana = await company.addEmployee();

const upload = (name, bytes, mimeType) => ana.api.createUpload({ body: fileOf(name, bytes, mimeType) });
const download = ({ id }) => ana.api.getUpload({ params: { id } });
const claim = (member, ...uploads) =>
  inTransaction(server.context, (context) =>
    claimUploads(
      context,
      member,
      uploads.map(({ id }) => id),
    ),
  );
const remaining = (uploads) =>
  describeUploads(
    server.context,
    uploads.map(({ id }) => id),
  );

describe('what is accepted', () => {
  test('a PDF of exactly 10 MB comes back byte for byte, and one byte more is refused', async () => {
    const bytes = pdfBytes(10 * MB);
    const stored = await upload('Atestado médico.PDF', bytes);
    expect(stored).toMatchObject({ name: 'Atestado médico.pdf', mimeType: 'application/pdf', size: 10 * MB });
    expect(bytes.equals((await download(stored)).bytes)).toBe(true);

    await expect(upload('a.pdf', pdfBytes(10 * MB + 1))).rejects.toMatchObject({
      status: 413,
      code: 'too_large',
    });
  });

  test('a name that a phone sends percent-encoded reads as it was written', async () => {
    const name = 'Atestado médico 100%.pdf';
    for (const sent of [name, encodeURIComponent(name)])
      expect(await upload(sent, pdfBytes())).toMatchObject({ name });
    expect(await upload('a%00b.pdf', pdfBytes())).toMatchObject({ name: 'ab.pdf' });
  });

  test('a PDF may start with blank lines', async () => {
    const bytes = Buffer.concat([Buffer.from('\r\n\r\n'), pdfBytes()]);
    expect(await upload('certidão.pdf', bytes)).toMatchObject({
      mimeType: 'application/pdf',
      size: bytes.length,
    });
  });

  test('the content decides the type, and the name follows it', async () => {
    expect(await upload('scan.exe', pdfBytes(), 'image/png')).toMatchObject({
      name: 'scan.pdf',
      mimeType: 'application/pdf',
    });
    for (const format of ['jpeg', 'png', 'webp']) {
      const photo = await plainPhoto().toFormat(format).toBuffer();
      expect(await upload('RG 12.03.2026', photo, 'application/pdf')).toMatchObject({
        name: 'RG 12.03.2026.jpg',
        mimeType: 'image/jpeg',
      });
    }
  });

  test.each([
    ['a renamed executable', executableBytes, 415, 'upload_wrong_type'],
    ['an empty file', () => '', 415, 'upload_wrong_type'],
    ['a web page', () => '<!doctype html><p>Olá</p>', 415, 'upload_wrong_type'],
    [
      'a drawing',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      415,
      'upload_wrong_type',
    ],
    ['a TIFF', () => plainPhoto().tiff().toBuffer(), 415, 'upload_photo_format'],
    [
      'half a photo',
      async () => (await plainPhoto().jpeg().toBuffer()).subarray(0, 900),
      400,
      'upload_damaged',
    ],
    ['the first bytes of a photo', () => Buffer.from('ffd8ffe000104a464946', 'hex'), 400, 'upload_damaged'],
    [
      '81 megapixels in a small file',
      () => plainPhoto(9000, 9000).jpeg({ optimiseCoding: false }).toBuffer(),
      413,
      'upload_too_many_pixels',
    ],
    [
      'an interlaced PNG of 20 megapixels, which would be held whole',
      () => plainPhoto(5000, 4000).png({ progressive: true, compressionLevel: 1 }).toBuffer(),
      413,
      'upload_too_many_pixels',
    ],
    [
      'a photo 20,000 pixels wide',
      () => plainPhoto(20_000, 10).png().toBuffer(),
      413,
      'upload_too_many_pixels',
    ],
  ])('%s is refused', async (_what, bytes, status, code) => {
    await expect(upload('foto.jpg', await bytes(), 'image/jpeg')).rejects.toMatchObject({ status, code });
  });

  test('a request without a file is refused', async () => {
    expect((await send(server.url, ana.token(), { route: routes.createUpload })).status).toBe(400);
  });
});

describe('photos', () => {
  test('lose their GPS and other tags, and stay upright', async () => {
    const leftHalfBlack = plainPhoto(100, 100).extend({ left: 100, background: 'black' });
    const sideways = await leftHalfBlack
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD0: { Make: 'Celular da Ana' },
        IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1' },
      })
      .jpeg()
      .toBuffer();
    expect(sideways.includes('Celular da Ana')).toBe(true);

    const stored = sharp((await download(await upload('foto.jpg', sideways))).bytes);
    const { width, height, exif, xmp, iptc, orientation } = await stored.metadata();
    expect({ width, height, exif, xmp, iptc, orientation }).toEqual({ width: 100, height: 200 });
    const shades = await stored.greyscale().raw().toBuffer();
    expect(shades.at(0), 'what was on the left is now on top').toBeLessThan(20);
    expect(shades.at(-1)).toBeGreaterThan(100);
  });

  test('are made smaller when large, and white where they were transparent', async () => {
    const clear = await plainPhoto(6000, 600).ensureAlpha(0).png().toBuffer();
    const stored = sharp((await download(await upload('scan.png', clear))).bytes);
    expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: MAX_PHOTO_SIDE, height: 300 });
    expect((await stored.raw().toBuffer())[0]).toBe(255);
  });
});

test('a file is served as a download that nothing caches or sniffs', async () => {
  const { id } = await uploadPdf(ana);
  const { headers } = await send(server.url, ana.token(), { route: routes.getUpload, params: { id } });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-disposition': expect.stringMatching(/^attachment/),
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

describe('claiming', () => {
  test('takes all the files or none, and only the person’s own free ones', async () => {
    const rui = await company.addEmployee();
    const [own, used, anas] = [await uploadPdf(rui), await uploadPdf(rui, 'used.pdf'), await uploadPdf(ana)];
    await claim(rui, used);

    for (const other of [anas, used, own, { id: randomUUID() }]) {
      await expect(claim(rui, own, other)).rejects.toMatchObject({ code: 'upload_unavailable' });
    }
    expect(await ownUploads(server.context, rui)).toMatchObject([used]);
    await claim(rui, own);
    expect(await remaining([used, own])).toEqual([used, own]);
  });

  test('hands a file that HR sent for someone over to them', async () => {
    const sent = await uploadPdf(company.hr);
    await expect(download(sent)).rejects.toMatchObject({ status: 403 });
    await claimUploads(server.context, company.hr, [sent.id], ana);
    expect((await download(sent)).name).toBe('atestado.pdf');
  });

  test('only the newest 12 unclaimed files of a person are kept', async () => {
    const rui = await company.addEmployee();
    const [claimed, anas] = [await uploadPdf(rui), await uploadPdf(ana)];
    await claim(rui, claimed);
    const loose = [];
    for (let minute = 10; minute < 24; minute++) {
      server.clock.set(`2030-01-01T10:${minute}:00Z`);
      loose.push(await uploadPdf(rui));
    }
    expect(await remaining([claimed, anas, ...loose])).toEqual([claimed, anas, ...loose.slice(2)]);
  });

  test('what nobody claimed within a day is purged', async () => {
    const [claimed, abandoned] = [await uploadPdf(ana), await uploadPdf(ana)];
    await claim(ana, claimed);
    server.clock.set(new Date(Date.now() + 2 * DAY_MS).toISOString());
    const fresh = await uploadPdf(ana);

    await uploadJobs.purgeUnclaimedUploads.run(server.context);
    expect(await remaining([claimed, abandoned, fresh])).toEqual([claimed, fresh]);
    await expect(download(abandoned)).rejects.toMatchObject({ status: 404 });
  });
});
