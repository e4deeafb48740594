import Share from 'react-native-share';

import { downloadFile, files, writeFile } from '../../dev/testing/fakeFileSystem';
import { describeOn } from '../../dev/testing/platformTests';
import { fileSharing } from './fileSharing';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../dev/testing/fakeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'cG5n' }));

const HEADERS = { Authorization: 'Bearer token' };

function shareExport(statusCode = 200) {
  jest.mocked(Share.open).mockClear();
  downloadFile.mockImplementation(({ toFile }) => {
    writeFile(toFile, 'zip');
    return { promise: Promise.resolve({ statusCode }) };
  });
  return fileSharing.shareDownload('https://api.example.com/me/export', HEADERS, 'data.zip');
}

test('the download sends the headers', async () => {
  await shareExport();
  expect(downloadFile).toHaveBeenLastCalledWith(expect.objectContaining({ headers: HEADERS }));
});

test('the file is offered, and closing the sheet is no failure', async () => {
  await shareExport();
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/temporary/data.zip',
    failOnCancel: false,
  });
});

test('an error response is not shared', async () => {
  expect(await shareExport(500)).toBe(500);
  expect(Share.open).not.toHaveBeenCalled();
});

test('a picture is offered under its own name', async () => {
  await fileSharing.sharePicture({ current: null }, 'report.png');
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/temporary/report.png' }),
  );
});

describeOn('ios', () => {
  test('the file is deleted afterwards', async () => {
    await shareExport();
    expect(files.size).toBe(0);
  });
});

describeOn('android', () => {
  test('the file stays for the chosen app to read', async () => {
    await shareExport();
    expect(files.size).toBe(1);
  });
});
