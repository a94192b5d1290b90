import { createFakeDeviceServices } from '../../../../../test/fakes/fake-device-services';
import type { FirebaseClient } from '../services';
import { listenToTarget } from './query-listener';
import { clearMirroredQueries, getMirroredQuery, restartStaleListener } from './query-registry';

jest.mock('./query-listener', () => ({ listenToTarget: jest.fn(() => jest.fn()) }));

const UID = 'first-user';
const PLAN_PATH = `users/${UID}/plans/a`;
const GENERATING_PLAN = { id: 'a', status: 'generating' };

function emitSnapshot(records: { id: string }[], fromCache = false) {
  const observer = jest.mocked(listenToTarget).mock.lastCall?.[2];
  observer?.onRecords(records, { fromCache, hasPendingWrites: false, isEqual: () => false });
}

function listenToPlan(records: { id: string }[]) {
  const services = { ...createFakeDeviceServices(), firebase: {} as FirebaseClient };
  const mirroredQuery = getMirroredQuery(services, UID, { documentPath: PLAN_PATH });
  mirroredQuery.subscribe(jest.fn());
  emitSnapshot(records);
  return mirroredQuery;
}

afterEach(clearMirroredQueries);

it.each([
  ['no document', []],
  ['an older document', [GENERATING_PLAN]],
])('restarts a listener that shows %s', (_content, records) => {
  listenToPlan(records);

  restartStaleListener(UID, PLAN_PATH, { status: 'active' });

  expect(listenToTarget).toHaveBeenCalledTimes(2);
});

it('keeps a listener that shows the written fields', () => {
  listenToPlan([GENERATING_PLAN]);

  restartStaleListener(UID, PLAN_PATH, { status: 'generating' });

  expect(listenToTarget).toHaveBeenCalledTimes(1);
});

it('keeps its records when a restarted listener reports an empty cache', () => {
  const mirroredQuery = listenToPlan([GENERATING_PLAN]);
  restartStaleListener(UID, PLAN_PATH, { status: 'active' });

  emitSnapshot([], true);

  expect(mirroredQuery.getState().records).toEqual([GENERATING_PLAN]);
});
