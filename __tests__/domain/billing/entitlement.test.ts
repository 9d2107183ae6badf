import {
  countTrialDaysLeft,
  hasPremiumAccess,
  NO_ENTITLEMENT,
  resolveEntitlement,
  type Entitlement,
} from '@/domain/billing/entitlement';

const TRIAL: Entitlement = {
  tier: 'premium',
  period: 'yearly',
  status: 'trial',
  expiresAt: '2027-06-20T02:00:00Z',
};
const ACTIVE: Entitlement = { ...TRIAL, status: 'active' };
const EXPIRED: Entitlement = { ...TRIAL, status: 'expired' };
const PLUS: Entitlement = { ...ACTIVE, tier: 'plus' };
const UNDATED: Entitlement = { ...ACTIVE, expiresAt: null };
const NONE = NO_ENTITLEMENT;

describe('resolveEntitlement', () => {
  it.each([
    ['keeps access while the server is unreachable', TRIAL, NONE, null, TRIAL],
    [
      'keeps the tier as expired when both report nothing',
      TRIAL,
      NONE,
      NONE,
      EXPIRED,
    ],
    [
      'grants nothing to an account that never subscribed',
      NONE,
      NONE,
      NONE,
      NONE,
    ],
    ['grants a store purchase without the server', NONE, TRIAL, null, TRIAL],
    [
      'grants a subscription that only the server knows',
      NONE,
      NONE,
      ACTIVE,
      ACTIVE,
    ],
    [
      'takes the status from the server when the store reports no expiry',
      NONE,
      UNDATED,
      TRIAL,
      TRIAL,
    ],
    [
      'keeps the cached status offline when the store reports no expiry',
      TRIAL,
      UNDATED,
      null,
      TRIAL,
    ],
    ['applies a renewal without the server', TRIAL, ACTIVE, null, ACTIVE],
    ['applies a downgrade without the server', ACTIVE, PLUS, null, PLUS],
    [
      'prefers Premium on the server to Plus in the store',
      PLUS,
      PLUS,
      ACTIVE,
      ACTIVE,
    ],
  ])('%s', (_title, cached, store, server, expected) => {
    expect(resolveEntitlement({ cached, store, server })).toEqual(expected);
  });
});

it.each([
  ['premium', 'trial', true],
  ['premium', 'grace', true],
  ['premium', 'expired', false],
  ['plus', 'active', false],
] as const)(
  'hasPremiumAccess for %s in status %s is %s',
  (tier, status, expected) => {
    expect(hasPremiumAccess({ ...TRIAL, tier, status })).toBe(expected);
  }
);

describe('countTrialDaysLeft', () => {
  it.each([
    ['2027-06-12', 7],
    ['2027-06-19', 0],
    ['2027-06-20', null],
  ])(
    'on %s returns %s for a trial that ends on 19 June local time',
    (today, expected) => {
      expect(countTrialDaysLeft(TRIAL, today)).toBe(expected);
    }
  );

  it('returns null for a paid subscription', () => {
    expect(countTrialDaysLeft(ACTIVE, '2027-06-12')).toBeNull();
  });
});
