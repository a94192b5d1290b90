import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileAccess } from '../services';

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export function createFileAccess(): FileAccess {
  return {
    readRecording: async (uri) => ({
      audioBase64: await new File(uri).base64(),
      mimeType: 'audio/mp4',
    }),
    deleteRecording: (uri) => {
      deleteFile(new File(uri));
    },
    shareFile: async ({ fileName, mimeType, content }) => {
      const file = new File(Paths.cache, fileName);
      try {
        file.create({ overwrite: true });
        file.write(content);
        await shareAsync(file.uri, { mimeType });
      } finally {
        deleteFile(file);
      }
    },
  };
}
