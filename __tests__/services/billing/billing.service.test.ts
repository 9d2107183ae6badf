import { useDevStore } from '@/dev/dev.store';
import { signOut } from '@/services/auth/session.service';
import {
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
  runPremiumRequest,
} from '@/services/billing/billing.service';
import { AppError } from '@/services/errors';
import { useEntitlementStore } from '@/stores/entitlement.store';
import {
  addBillingRoutes,
  listSentProofs,
  PURCHASE_ROUTE,
  rejectProofs,
} from '../../support/billingRoutes';
import { buildErrorResponse } from '../../support/fakeApiServer';
import {
  createTestDevice,
  setEntitlement,
  signInOnDevice,
} from '../../support/testDevice';

const PREMIUM = { tier: 'premium', period: 'yearly' } as const;
const PLUS = { tier: 'plus', period: 'monthly' } as const;

async function createDevice() {
  const device = await createTestDevice();
  addBillingRoutes(device);
  return {
    ...device,
    billing: device.adapters.billing,
    scope: await signInOnDevice(device),
  };
}

function describeEntitlement() {
  const { tier, status } = useEntitlementStore.getState().entitlement;
  return `${tier} ${status}`;
}

describe('purchasePlan', () => {
  it('sends the proof to the server', async () => {
    const device = await createDevice();

    await purchasePlan(device.scope, PREMIUM);

    expect(listSentProofs(device)).toEqual([
      'fake:premium:yearly:trial:account-grower',
    ]);
  });

  it('grants access during a server outage', async () => {
    const device = await createDevice();
    rejectProofs(device, 503, 'store_unavailable');

    await purchasePlan(device.scope, PREMIUM);

    expect(describeEntitlement()).toBe('premium trial');
  });

  it.each(['pending', 'cancelled', 'failed'] as const)(
    'keeps the entitlement after a %s purchase',
    async purchaseOutcome => {
      const device = await createDevice();
      setEntitlement(device, 'plus', 'active');
      useDevStore.setState({ purchaseOutcome });

      await Promise.allSettled([purchasePlan(device.scope, PREMIUM)]);

      expect(describeEntitlement()).toBe('plus active');
    }
  );

  it('returns deferred when the store keeps the current plan until its renewal', async () => {
    const { scope, billing } = await createDevice();
    await purchasePlan(scope, PREMIUM);
    jest.spyOn(billing, 'purchase').mockResolvedValue({
      outcome: 'purchased',
      entitlement: await billing.getEntitlement(),
    });

    expect(await purchasePlan(scope, PLUS)).toBe('deferred');
  });

  it('rejects while another store bills the account', async () => {
    const { scope, billing } = await createDevice();
    await purchasePlan(scope, PLUS);
    billing.setEntitlement({ ...PLUS, tier: 'none', status: 'expired' });

    await expect(purchasePlan(scope, PREMIUM)).rejects.toMatchObject({
      code: 'subscribed_elsewhere',
    });
  });

  it('grants nothing to an account that signed in during the verification', async () => {
    const device = await createDevice();
    device.server.setRoute(PURCHASE_ROUTE, async () => {
      await signOut(device.scope);
      await signInOnDevice(device, 'other@example.com');
      return buildErrorResponse(503, 'store_unavailable');
    });

    await purchasePlan(device.scope, PREMIUM);

    expect(describeEntitlement()).toBe('none expired');
  });
});

describe('restorePurchases', () => {
  it('sends the proof to the server', async () => {
    const device = await createDevice();
    device.billing.setEntitlement({ ...PLUS, status: 'active' });

    await restorePurchases(device.scope);

    expect(listSentProofs(device)).toEqual([
      'fake:plus:monthly:active:account-grower',
    ]);
  });

  it('does not restore an expired subscription', async () => {
    const { scope, billing } = await createDevice();
    billing.setEntitlement({ ...PLUS, status: 'expired' });

    expect(await restorePurchases(scope)).toBe('nothingToRestore');
  });

  it('rejects a purchase that serves another account', async () => {
    const device = await createDevice();
    device.billing.setEntitlement({ ...PLUS, status: 'active' });
    rejectProofs(device, 409, 'purchase_in_use');

    await expect(restorePurchases(device.scope)).rejects.toMatchObject({
      code: 'purchase_in_use',
    });
    expect(describeEntitlement()).toBe('none expired');
  });
});

describe('refreshEntitlement', () => {
  it('ends access once the server confirms the expiry', async () => {
    const { scope, billing } = await createDevice();
    await purchasePlan(scope, PREMIUM);
    billing.setEntitlement({ ...PREMIUM, status: 'expired' });

    await refreshEntitlement(scope);

    expect(describeEntitlement()).toBe('premium expired');
  });

  it('keeps access offline after the cached period has ended', async () => {
    const { scope, billing } = await createDevice();
    await purchasePlan(scope, PREMIUM);
    billing.setEntitlement({ ...PREMIUM, status: 'expired' });
    useDevStore.setState({ isOffline: true });

    await refreshEntitlement(scope);

    expect(describeEntitlement()).toBe('premium trial');
  });

  it('keeps access when the store fails', async () => {
    const { scope, billing } = await createDevice();
    await purchasePlan(scope, PREMIUM);
    jest
      .spyOn(billing, 'getEntitlement')
      .mockRejectedValue(new AppError('store_unavailable'));

    await Promise.allSettled([refreshEntitlement(scope)]);

    expect(describeEntitlement()).toBe('premium trial');
  });

  it('ignores a purchase that serves another account', async () => {
    const device = await createDevice();
    device.billing.setEntitlement({ ...PREMIUM, status: 'active' });
    rejectProofs(device, 409, 'purchase_in_use');

    await refreshEntitlement(device.scope);

    expect(describeEntitlement()).toBe('none expired');
  });

  it('does not undo a purchase that completed during its request', async () => {
    const { scope, server } = await createDevice();
    server.setRoute('GET /billing/entitlement', async () => {
      await purchasePlan(scope, PREMIUM);
      return {
        status: 200,
        data: {
          tier: 'none',
          period: null,
          status: 'expired',
          expiresAt: null,
        },
      };
    });

    await refreshEntitlement(scope);

    expect(describeEntitlement()).toBe('premium trial');
  });
});

describe('runPremiumRequest', () => {
  function mockRefusedRequest() {
    return jest
      .fn()
      .mockRejectedValueOnce(new AppError('premium_required'))
      .mockResolvedValue('answer');
  }

  it('retries after sending a proof of Premium', async () => {
    const device = await createDevice();
    setEntitlement(device, 'premium', 'active');

    expect(await runPremiumRequest(device.scope, mockRefusedRequest())).toBe(
      'answer'
    );
  });

  it('does not retry for a Plus subscriber', async () => {
    const device = await createDevice();
    setEntitlement(device, 'plus', 'active');

    await expect(
      runPremiumRequest(device.scope, mockRefusedRequest())
    ).rejects.toMatchObject({ code: 'premium_required' });
  });
});
