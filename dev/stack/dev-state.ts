import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { DevState } from '../dev-commands';

/** One file for each value, because the emulator's workers and the SMTP server share no memory. */
export class DevStateStore {
  constructor(readonly directory: string) {}

  resetValues(): void {
    mkdirSync(this.directory, { recursive: true });
    this.writeValue('clockOffsetDays', 0);
    this.writeValue('isModelFailing', false);
    this.writeValue('latestSignInCode', null);
  }

  readValue<Name extends keyof DevState>(name: Name): DevState[Name] {
    // Only `writeValue` writes these files.
    return JSON.parse(readFileSync(path.join(this.directory, name), 'utf8')) as DevState[Name];
  }

  writeValue<Name extends keyof DevState>(name: Name, value: DevState[Name]): void {
    // A rename is atomic, so no reader sees a partial file.
    const temporaryPath = path.join(this.directory, `${name}.${process.pid}`);
    writeFileSync(temporaryPath, JSON.stringify(value));
    renameSync(temporaryPath, path.join(this.directory, name));
  }
}
