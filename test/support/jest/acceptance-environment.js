const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const logger = require('firebase-functions/logger');
const { JSDOM, VirtualConsole } = require('jsdom');

// Handlers log expected failures. They copy these functions when they are loaded.
for (const level of ['debug', 'info', 'warn', 'error']) logger[level] = () => undefined;

const { startTestBackend } = require('./test-backend');

/** Hosts the functions outside the sandbox, where packages resolve to their Node builds. */
module.exports = class AcceptanceEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // `renderRouter` turns fake timers on, and a timer that the app sets at mount would never fire.
    for (const method of ['useFakeTimers', 'setSystemTime']) {
      this.fakeTimersModern[method] = () => undefined;
    }
    // Firestore's phone build uses XMLHttpRequest. With the emulator's origin it needs no CORS.
    this.dom = new JSDOM('', {
      url: `http://${process.env.FIRESTORE_EMULATOR_HOST}`,
      virtualConsole: new VirtualConsole(),
    });
    const { XMLHttpRequest } = this.dom.window;

    this.backend = await startTestBackend();
    this.global.testBackend = this.backend;
    this.global.networkGlobals = { fetch, Headers, Request, Response, XMLHttpRequest };
    // The Admin SDK recognizes a test's dates by `instanceof`.
    this.global.Date = Date;
  }

  async teardown() {
    this.backend?.stopServer();
    this.dom?.window.close();
    await super.teardown();
  }
};
