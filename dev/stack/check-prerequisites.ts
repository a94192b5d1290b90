import { detect } from 'detect-port';
import which from 'which';

const INSTALL_HINTS = {
  java: 'Install a JDK, version 21 or newer: the Firestore emulator needs it.',
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools',
};

/** Throws a one-line error for the first missing program or busy port. */
export async function checkPrerequisites(ports: Record<string, number>): Promise<void> {
  for (const [program, hint] of Object.entries(INSTALL_HINTS)) {
    if (!(await which(program, { nothrow: true }))) {
      throw new Error(`"${program}" is not on PATH. ${hint}`);
    }
  }
  for (const [name, port] of Object.entries(ports)) {
    if ((await detect({ port, hostname: '127.0.0.1' })) !== port) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that listens on it.`);
    }
  }
}
