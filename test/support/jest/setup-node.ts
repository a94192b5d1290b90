import { failOnConsoleOutput } from './fail-on-console-output';

failOnConsoleOutput();

// Handlers log expected failures. A test reads them through `jest.mocked(logger.error)`.
jest.mock('firebase-functions/logger');
