import { expect, jest, test } from '@jest/globals';
import { sendFile } from './sendFile';

const mockUpload = jest.fn(
  async (_uri: string, _url: string, options: { onProgress(progress: object): void }) => {
    options.onProgress({ bytesSent: 40, totalBytes: 100 });
    return { status: 413, body: 'refused', headers: {} };
  },
);
jest.mock('expo-file-system', () => ({
  File: function File(uri: string) {
    return { upload: mockUpload.bind(null, uri) };
  },
}));

test("a file is PUT by the phone's own upload task, and a refusal comes back as a reply", async () => {
  const upload = { headers: { authorization: 'Bearer a.b' }, signal: new AbortController().signal };
  const onProgress = jest.fn();
  const reply = await sendFile({
    url: 'https://server.invalid/a',
    uri: 'file:///a.jpg',
    onProgress,
    ...upload,
  });

  expect(reply).toMatchObject({ status: 413, body: 'refused' });
  expect(onProgress).toHaveBeenCalledWith(40);
  expect(mockUpload.mock.calls).toMatchObject([
    [
      'file:///a.jpg',
      'https://server.invalid/a',
      { httpMethod: 'PUT', sessionType: 'foreground', ...upload },
    ],
  ]);
});
