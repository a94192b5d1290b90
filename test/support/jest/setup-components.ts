import { failOnConsoleOutput } from './fail-on-console-output';

failOnConsoleOutput();
