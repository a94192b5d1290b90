import { getGenerationStatus } from './get-generation-status';

const NOW = new Date('2027-03-01T10:00Z');
const LEASE_EXPIRES_AT = new Date('2027-03-01T10:02Z');
const GENERATING_PLAN = { status: 'generating', leaseExpiresAt: LEASE_EXPIRES_AT } as const;
const NETWORK_FAILURE = { isPending: false, error: new Error('Network request failed') };

it('stays failed when a generating snapshot arrives after the refusal', () => {
  const error = Object.assign(new Error('Refused'), { details: { reason: 'modelUnavailable' } });

  expect(getGenerationStatus(GENERATING_PLAN, { isPending: false, error }, true, NOW)).toBe(
    'failed',
  );
});

it('keeps waiting for a running attempt after a network failure', () => {
  expect(getGenerationStatus(GENERATING_PLAN, NETWORK_FAILURE, true, NOW)).toBe('generating');
});

it('fails once the lease of a running attempt expires', () => {
  expect(getGenerationStatus(GENERATING_PLAN, NETWORK_FAILURE, true, LEASE_EXPIRES_AT)).toBe(
    'failed',
  );
});

it('fails when the request never reached the server', () => {
  expect(getGenerationStatus(null, NETWORK_FAILURE, true, NOW)).toBe('failed');
});
