import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileAccess } from '../services';

const EXPORT_DIRECTORY_NAME = 'exports';
// The cache directories in which expo-audio records on Android and on iOS.
const RECORDING_DIRECTORY_NAMES = ['Audio', 'ExpoAudio'];

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createFileAccess(): FileAccess {
  return {
    readRecording: async (uri) => ({
      audioBase64: await new File(uri).base64(),
      mimeType: 'audio/mp4',
    }),
    deleteRecording: (uri) => {
      deleteIfExists(new File(uri));
    },
    shareFile: async ({ fileName, mimeType, content }) => {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
      try {
        file.create({ intermediates: true, overwrite: true });
        file.write(content);
        await shareAsync(file.uri, { mimeType });
      } finally {
        // On Android the receiving app may read the file after the share sheet has closed.
        if (Platform.OS === 'ios') deleteIfExists(file);
      }
    },
    deleteTemporaryFiles: () => {
      for (const name of [EXPORT_DIRECTORY_NAME, ...RECORDING_DIRECTORY_NAMES]) {
        deleteIfExists(new Directory(Paths.cache, name));
      }
    },
  };
}
