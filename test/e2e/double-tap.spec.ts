import { expect } from '@playwright/test';

import { test } from './fixtures';

test('takes a double tap as one press', async ({ app }) => {
  const checkbox = app.signIn.getControl('checkbox', 'I understand');

  await checkbox.dblclick();

  await expect(checkbox).toBeChecked();
});
