import failOnConsole from 'jest-fail-on-console';

failOnConsole({
  // The Firestore SDK logs each denied write and dropped connection, which tests cause on purpose.
  silenceMessage: (message) => message.includes('@firebase/firestore'),
});
