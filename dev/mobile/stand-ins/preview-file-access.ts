import type { FileAccess } from '@/lib/services';

/** In a browser a recording is a blob URL, and sharing a file downloads it. */
export function createPreviewFileAccess(): FileAccess {
  return {
    readRecording: async (uri) => {
      const response = await fetch(uri);
      const bytes = new Uint8Array(await response.arrayBuffer());
      const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
      return { audioBase64: btoa(binaryText), mimeType: 'audio/webm' };
    },
    deleteRecording: (uri) => {
      URL.revokeObjectURL(uri);
    },
    shareFile: ({ fileName, mimeType, content }) => {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
      return Promise.resolve();
    },
    deleteTemporaryFiles: () => undefined,
  };
}
