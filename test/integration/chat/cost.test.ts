import { createEmptyCounter } from '../../../services/functions/src/usage/usage-limits';
import { startStalledTurn } from '../../support/chat-turns';
import { createTestUser, seedMemories, seedMessages, seedRecords } from '../../support/integration';
import { spyOnReads, spyOnWrites } from './firestore-spies';

afterEach(() => jest.restoreAllMocks());

describe('the cost of a turn', () => {
  it('is 69 reads when every query is full', async () => {
    const user = await createTestUser();
    // Three dates are current at this hour.
    user.clock.setNow('2027-03-02T11:00:00Z');
    const dates = ['2027-02-28', '2027-03-01', '2027-03-02', '2027-03-03'];
    await seedRecords(user, 'usageCounters', dates.map(createEmptyCounter));
    const texts = Array.from({ length: 100 }, (_, index) => `Text ${index}`);
    await seedMessages(user, texts);
    await seedMemories(
      user,
      texts.map((fact) => ({ fact, isPinned: true })),
    );
    const countReads = spyOnReads();

    const { finishTurn } = await startStalledTurn(user);
    await finishTurn('The end');

    expect(await countReads()).toBe(69);
  });

  it('is the message write and 7 server writes with one partial reply', async () => {
    const user = await createTestUser();
    const getWrites = spyOnWrites();

    const { finishTurn } = await startStalledTurn(user);
    await finishTurn('The end');

    expect(getWrites()).toHaveLength(1 + 7);
  });
});
