import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import type { Dependencies } from './dependencies';
import { createProductionDependencies } from './production-dependencies';

// Declaring a variable makes `firebase deploy` ask for it when it is missing.
const REQUIRED_VARIABLES = [
  'AI_BASE_URL',
  'AI_MODEL',
  'TRANSCRIPTION_BASE_URL',
  'TRANSCRIPTION_MODEL',
  'MAIL_FROM',
  'WEB_API_KEY',
];
const SECRET_VARIABLES = ['AI_API_KEY', 'TRANSCRIPTION_API_KEY', 'SMTP_URL'];

for (const name of REQUIRED_VARIABLES) defineString(name);
setGlobalOptions({ secrets: SECRET_VARIABLES.map((name) => defineSecret(name)) });

let dependencies: Dependencies;
onInit(() => {
  dependencies = createProductionDependencies(process.env);
});

export = createFunctions(() => dependencies);
