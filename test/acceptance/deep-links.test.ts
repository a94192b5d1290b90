import { getDayId } from '@tendril/domain/ids';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import {
  createTestMember,
  createTestUser,
  pressButton,
  pressControl,
  renderApp,
  returnFromBackground,
  seedIntro,
  seedPlan,
  seedRecords,
} from '../support/acceptance';
import { listRoutePaths, openLink } from '../support/app/links';
import { buildJournalEntry } from '../support/build-journal-entry';

const PLAN_ID = 'plan';
const ENTRY = buildJournalEntry();
const MAX_SCREEN_DEPTH = 4;

const VALID_PATHS = listRoutePaths({
  dayId: [getDayId(PLAN_ID, 1)],
  dayNumber: ['4'],
  entryId: [ENTRY.id],
  exerciseId: ['long-exhale', 'values'],
});
const INVALID_PATHS = listRoutePaths({
  dayId: ['a%2Fb'],
  dayNumber: ['0', '5', '11', 'abc'],
  entryId: ['a%2Fb'],
  exerciseId: ['%E0%A4%A'],
}).filter((path) => !VALID_PATHS.includes(path));
const PLAN_PATHS = VALID_PATHS.filter((path) =>
  /^\/(check-in|creating-plan|recap|session)/.test(path),
);

const PUBLIC_PATHS = [
  '/+not-found',
  '/crisis',
  '/exercise/long-exhale',
  '/exercise/values',
  '/privacy',
  '/terms',
];
const ACCOUNT_PATHS = [...PUBLIC_PATHS, '/account', '/delete-account', '/export', '/safety-plan'];

async function createSubscriber(completedDayCount = 3) {
  const user = await createTestMember({ isSubscriber: true }, { id: PLAN_ID, completedDayCount });
  await seedRecords(user, 'journalEntries', [ENTRY]);
  return user;
}

async function createUserWithFailedPlan() {
  const user = await createTestUser();
  await Promise.all([seedIntro(user), seedPlan(user, { status: 'failed' })]);
  return user;
}

/** Waits for a screen that has its content, and that is crisis help or offers it. */
function waitForUsableScreen() {
  return waitFor(() => {
    // `toHaveLength` takes seconds to print the elements' fibers, at each failed attempt.
    expect(screen.queryAllByRole('progressbar', { busy: true }).length).toBe(0);
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
    if (screen.getPathname() !== '/crisis') screen.getByRole('button', { name: 'Get help' });
  });
}

async function pressExitControl() {
  const button = screen.queryAllByRole('button', { name: /^(Back|Close|Take me back)$/ }).at(-1);
  await act(async () => fireEvent.press(button ?? screen.getByRole('tab', { name: 'Home' })));
}

/** Leaves each screen by its own control, until only the screen at `firstPath` is open. */
async function returnToFirstScreen(firstPath: string) {
  for (let depth = 0; depth < MAX_SCREEN_DEPTH; depth++) {
    await waitForUsableScreen();
    if (screen.getPathname() === firstPath) break;
    await pressExitControl();
  }
  expect(screen).toHavePathname(firstPath);
  expect(router.canDismiss()).toBe(false);
}

/** Opens and leaves each path. Returns those that opened a screen other than the first. */
async function visitPaths(
  paths: string[],
  firstPath: string,
  openPath: (path: string) => Promise<unknown> = openLink,
) {
  const openedPaths: string[] = [];
  await waitForUsableScreen();
  for (const path of paths) {
    try {
      await openPath(path);
      await waitForUsableScreen();
      if (screen.getPathname() !== firstPath) openedPaths.push(path);
      await returnToFirstScreen(firstPath);
    } catch (error) {
      throw new Error(`The link to ${path} failed: ${String(error)}`, { cause: error });
    }
  }
  return openedPaths;
}

function launchAt(initialUrl: string) {
  return renderApp({ initialUrl });
}

describe.each([
  ['who is signed out', async () => undefined, '/welcome', PUBLIC_PATHS],
  ['in the intro', createTestUser, '/intro', ACCOUNT_PATHS],
  ['whose first plan failed', createUserWithFailedPlan, '/creating-plan', ACCOUNT_PATHS],
])('for a user %s', (_stage, createUser, firstPath, expectedPaths) => {
  it('opens only the links that need no plan', async () => {
    await renderApp({ user: await createUser() });

    expect(await visitPaths(VALID_PATHS, firstPath)).toEqual([...expectedPaths].sort());
  });

  it('launches at the first screen from a link that needs a plan', async () => {
    await renderApp({ user: await createUser(), initialUrl: '/journal' });

    await waitForUsableScreen();

    expect(screen).toHavePathname(firstPath);
  });
});

describe('for a member', () => {
  it('opens every link but those to the first run', async () => {
    await renderApp({ user: await createSubscriber() });

    const openedPaths = await visitPaths(VALID_PATHS, '/');

    expect(VALID_PATHS.filter((path) => !openedPaths.includes(path))).toEqual([
      '/',
      '/intro',
      '/sign-in',
      '/sign-in/code',
      '/start',
      '/welcome',
    ]);
  });

  it('leads back to Home from a link with an invalid parameter', async () => {
    await renderApp({ user: await createSubscriber() });

    expect(await visitPaths(INVALID_PATHS, '/')).toEqual(INVALID_PATHS);
  });

  it('leads to Home from a link that launches the app', async () => {
    const paths = ['/crisis', '/paywall', '/creating-plan', '/session/4/exercise', '/unknown'];
    await renderApp({ user: await createSubscriber() });

    expect(await visitPaths(paths, '/', launchAt)).toEqual(paths);
  });

  it.each([
    ['without a subscription', () => createTestMember({}, { completedDayCount: 3 })],
    ['after Day 10', () => createSubscriber(10)],
  ])('leads back to Home from each link to the plan %s', async (_state, createUser) => {
    await renderApp({ user: await createUser() });

    expect(await visitPaths(PLAN_PATHS, '/')).toEqual(PLAN_PATHS);
  });

  it('shows only crisis help and breathing while the app is locked', async () => {
    const { services } = await renderApp({
      user: await createSubscriber(),
      initialUrl: '/settings',
    });
    await pressControl('switch', 'App lock');
    await screen.findByRole('switch', { name: 'App lock', checked: true });
    services.deviceAuthenticator.authenticateUser.mockResolvedValue(false);
    returnFromBackground();
    const visiblePaths: string[] = [];

    for (const path of VALID_PATHS) {
      await openLink(path);
      const isLockShown = screen.queryByRole('heading', { name: 'Tendril is locked' }) !== null;
      if (!isLockShown || screen.getAllByRole('heading').length > 1) visiblePaths.push(path);
      await openLink('/');
    }

    expect(visiblePaths).toEqual(['/crisis', '/exercise/long-exhale']);
  });
});

describe('while the Crisis sheet is open', () => {
  it('closes the sheet that launched the app when a link opens Home', async () => {
    await renderApp({ user: await createSubscriber(), initialUrl: '/crisis' });
    await waitForUsableScreen();

    await openLink('/');

    await screen.findByRole('tab', { name: 'Home' });
    expect(router.canDismiss()).toBe(false);
  });

  it('returns to the first sheet after a link has opened a second one', async () => {
    await renderApp();
    await pressButton('Get help');
    await pressButton('Steady my breathing');
    await openLink('/crisis');
    await pressExitControl();

    await pressButton('Get help');
    await pressExitControl();

    expect(screen).toHavePathname('/welcome');
  });
});
