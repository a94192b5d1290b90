import type { TestBackend } from '../jest/test-backend';

// Set by acceptance-environment.js.
declare global {
  const testBackend: TestBackend;
  const networkGlobals: { fetch: typeof fetch };
}
