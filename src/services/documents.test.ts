import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceDocuments } from './documents';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = {
  url: 'https://pinpost.example.com/wallet/statements/2027-02',
  headers: { Authorization: 'Bearer test-token' },
  fileName: 'statement.pdf',
};

const downloadFileAsync = jest
  .spyOn(File, 'downloadFileAsync')
  .mockImplementation(async (_url, file) => {
    file.create({ overwrite: true });
    return file;
  });

test('downloads a PDF with its headers and shares the file', async () => {
  await deviceDocuments.sharePdf(PDF);

  const [url, file, options] = downloadFileAsync.mock.lastCall;
  expect([url, file.name, options.headers]).toEqual([PDF.url, PDF.fileName, PDF.headers]);
  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('shares nothing if the download fails', async () => {
  downloadFileAsync.mockRejectedValueOnce(new Error('status 500'));

  await expect(deviceDocuments.sharePdf(PDF)).rejects.toThrow('status 500');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('deletes the downloaded PDFs', async () => {
  await deviceDocuments.sharePdf(PDF);
  const file = new File(jest.mocked(shareAsync).mock.lastCall[0]);
  expect(file.exists).toBe(true);

  deviceDocuments.deleteDownloads();

  expect(file.exists).toBe(false);
});

test('deletes a file', () => {
  const file = new File(Paths.cache, 'passport.jpg');
  file.create();

  deviceDocuments.deleteFile(file.uri);

  expect(file.exists).toBe(false);
});

test('ignores a file that the system has already evicted', () => {
  expect(() => deviceDocuments.deleteFile(new File(Paths.cache, 'evicted.jpg').uri)).not.toThrow();
});

test('opens a file with the name and bytes that expo/fetch reads from a form part', async () => {
  const file = new File(Paths.cache, 'licence.jpg');
  await file.write(new Uint8Array([1, 2, 3]));

  const part = await deviceDocuments.openFile(file.uri);

  expect(part.name).toBe('licence.jpg');
  expect([...(await part.bytes())]).toEqual([1, 2, 3]);
});
