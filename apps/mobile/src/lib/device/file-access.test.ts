import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileAccess } from './file-access';

const mockContentByUri = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((...segments: string[]) => ({
    exists: true,
    delete: () => {
      for (const uri of mockContentByUri.keys()) {
        if (uri.startsWith(`${segments.join('/')}/`)) mockContentByUri.delete(uri);
      }
    },
  })),
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join('/');
    return {
      uri,
      get exists() {
        return mockContentByUri.has(uri);
      },
      base64: () => Promise.resolve(btoa(mockContentByUri.get(uri) ?? '')),
      create: () => mockContentByUri.set(uri, ''),
      write: (content: string) => mockContentByUri.set(uri, content),
      delete: () => {
        if (!mockContentByUri.delete(uri)) throw new Error(`${uri} does not exist`);
      },
    };
  }),
}));

const RECORDING_URI = 'file:///cache/recording.m4a';
const JOURNAL_FILE = { fileName: 'journal.txt', mimeType: 'text/plain', content: 'Day 1' };
const fileAccess = createFileAccess();

beforeEach(() => {
  mockContentByUri.clear();
});

it('reads a recording as base64 AAC', async () => {
  mockContentByUri.set(RECORDING_URI, 'audio');

  await expect(fileAccess.readRecording(RECORDING_URI)).resolves.toEqual({
    audioBase64: 'YXVkaW8=',
    mimeType: 'audio/mp4',
  });
});

it('deletes a recording, also when asked twice', () => {
  mockContentByUri.set(RECORDING_URI, 'audio');

  fileAccess.deleteRecording(RECORDING_URI);
  fileAccess.deleteRecording(RECORDING_URI);

  expect(mockContentByUri.size).toBe(0);
});

it('opens the share sheet on a file that holds the content', async () => {
  let sharedContent;
  jest.mocked(shareAsync).mockImplementationOnce((uri) => {
    sharedContent = mockContentByUri.get(uri);
    return Promise.resolve();
  });

  await fileAccess.shareFile(JOURNAL_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/journal.txt', {
    mimeType: 'text/plain',
  });
  expect(sharedContent).toBe('Day 1');
});

it('deletes the file after sharing', async () => {
  await fileAccess.shareFile(JOURNAL_FILE);

  expect(mockContentByUri.size).toBe(0);
});

it('deletes the file when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing failed'));

  await expect(fileAccess.shareFile(JOURNAL_FILE)).rejects.toThrow('Sharing failed');
  expect(mockContentByUri.size).toBe(0);
});

it('keeps the file for the receiving app on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await fileAccess.shareFile(JOURNAL_FILE).finally(() => platform.restore());

  expect([...mockContentByUri.values()]).toEqual(['Day 1']);
});

it('deletes leftover exports and recordings, and nothing else in the cache', () => {
  for (const path of ['exports/journal.txt', 'Audio/1.m4a', 'ExpoAudio/2.m4a', 'font.ttf']) {
    mockContentByUri.set(`file:///cache/${path}`, 'content');
  }

  fileAccess.deleteTemporaryFiles();

  expect([...mockContentByUri.keys()]).toEqual(['file:///cache/font.ttf']);
});
