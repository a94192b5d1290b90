import { failOnConsoleOutput } from './fail-on-console-output';

// `userEvent` presses every control at one point, so any two presses would be a double tap.
jest.mock('@/lib/double-tap', () => ({ acceptTap: () => true }));

failOnConsoleOutput();
