import { ApiError } from '@batente/domain';
import { expect, test, vi } from 'vitest';
import { createUploadTray } from './upload-tray';

const MB = 1024 * 1024;
const file = (name, mimeType = 'application/pdf', size = 1000) => ({
  name,
  mimeType,
  size,
  uri: `file:///${name}`,
});

function openTray(max) {
  const createUpload = vi.fn(async ({ body }) => ({ id: body.name }));
  const files = {
    pick: vi.fn(),
    shrinkPhoto: vi.fn(async ({ name }) => file(`smaller ${name}`, 'image/jpeg')),
  };
  const { getState: tray } = createUploadTray({ createUpload }, files, max);
  async function pick(...picked) {
    for (const each of picked) {
      files.pick.mockResolvedValueOnce(each);
      await tray().add('document');
    }
  }
  return { tray, pick, createUpload, files };
}

test('large photos and an iPhone’s own format are redrawn, and the rest go as they are', async () => {
  const { tray, pick } = openTray(4);
  await pick(
    file('a.jpg', 'image/jpeg', 15 * MB),
    file('b.heic', 'image/heic'),
    file('c.png', 'image/png'),
    file('d.pdf', 'application/pdf', 10 * MB),
  );
  expect(await tray().uploadIds()).toEqual(['smaller a.jpg', 'smaller b.heic', 'c.png', 'd.pdf']);
});

test('a file that did not arrive stays, and only it is sent again', async () => {
  const { tray, pick, createUpload } = openTray(3);
  await pick(file('a.pdf'));
  createUpload
    .mockRejectedValueOnce(new ApiError('unreachable'))
    .mockRejectedValueOnce(new ApiError('unreachable'));
  await pick(file('b.pdf'));
  await expect.poll(() => tray().items.map(({ status }) => status)).toEqual(['sent', 'failed']);

  await expect(tray().uploadIds()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await tray().uploadIds()).toEqual(['a.pdf', 'b.pdf']);
  expect(createUpload.mock.calls.map(([{ body }]) => body.name)).toEqual([
    'a.pdf',
    'b.pdf',
    'b.pdf',
    'b.pdf',
  ]);
});

test('a tray for one file replaces it and stops its upload, but not for a cancelled or oversized pick', async () => {
  const { tray, pick, createUpload } = openTray(1);
  createUpload.mockReturnValueOnce(new Promise(vi.fn()));
  await pick(file('slow.pdf'), file('b.pdf'), null, file('big.pdf', 'application/pdf', 11 * MB));

  expect(createUpload.mock.calls[0][1].signal.aborted).toBe(true);
  expect(tray().problem).toMatchObject({ kind: 'refused', file: { name: 'big.pdf' } });
  expect(await tray().uploadIds()).toEqual(['b.pdf']);
});

test('a picker that fails is reported, until the next pick', async () => {
  const { tray, pick, files } = openTray(3);
  const error = new Error('No camera');
  files.pick.mockRejectedValueOnce(error);
  await tray().add('camera');
  expect(tray().problem).toEqual({ kind: 'picking', error });

  await pick(file('a.pdf'));
  expect(tray().problem).toBeNull();
});
