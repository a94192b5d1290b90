import failOnConsole from 'jest-fail-on-console';

// The Firestore SDK logs each denied write and dropped connection, which tests cause on purpose.
const FIRESTORE_LOG_TEXT = '@firebase/firestore';

/** Fails a test on `console.error` or `console.warn`, unless the message has one of `ignoredTexts`. */
export function failOnConsoleOutput(ignoredTexts: string[] = []): void {
  failOnConsole({
    silenceMessage: (message) =>
      [FIRESTORE_LOG_TEXT, ...ignoredTexts].some((text) => message.includes(text)),
  });
}
