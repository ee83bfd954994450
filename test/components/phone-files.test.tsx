import { expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '../../frontend/src/services/device/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const certificate = { name: 'atestado.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([1]) };

function cached(...path: string[]) {
  const file = new File(Paths.cache, ...path);
  file.create({ intermediates: true });
  return file;
}

test('Android opens a PDF in a viewer, and shares it only when there is none', async () => {
  await files.open(certificate);
  if (Platform.OS === 'android') {
    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      expect.objectContaining({ type: 'application/pdf', flags: 1 }),
    );
    expect(shareAsync).not.toHaveBeenCalled();
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No activity found'));
    await files.open(certificate);
  }
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('erasing takes every picked, redrawn and shared file, and leaves the engines and the spared photo', async () => {
  await files.share(certificate);
  const copies = [
    new File(jest.mocked(shareAsync).mock.lastCall![0]),
    cached('ImagePicker', 'rg.jpg'),
    cached('DocumentPicker', 'aso.pdf'),
    cached('ImageManipulator', 'frame.jpg'),
    cached('meus-dados.zip'),
  ];
  const others = [cached('ImagePicker', 'recovered.jpg'), cached('ExponentAsset-1f.html')];
  expect(copies.filter((file) => !file.exists)).toEqual([]);

  files.eraseCopies({ uri: others[0].uri, name: 'photo.jpg', mimeType: 'image/jpeg', size: 0 });
  expect([...copies, ...others].filter((file) => file.exists)).toEqual(others);
});
