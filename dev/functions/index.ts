import { onInit } from 'firebase-functions/core';
import { onCall } from 'firebase-functions/https';

import { createFunctions } from '../../services/functions/src/create-functions';
import type { DevCommand } from '../dev-commands';
import { createDevDependencies, type DevDependencies } from './dev-dependencies';
import { runDevCommand } from './run-dev-command';

let dependencies: DevDependencies;
onInit(() => {
  dependencies = createDevDependencies(process.env);
});

export = {
  ...createFunctions(() => dependencies),
  runDevCommand: onCall<DevCommand>(({ data, auth }) =>
    runDevCommand(dependencies, data, auth?.uid),
  ),
};
