import { FakeClock } from '@/dev/fakes/fakeClock';
import type {
  AppStorePurchase,
  NativeOffer,
  NativePurchase,
  NativePurchaseResult,
  PlayStorePurchase,
  StoreBillingModule,
} from '@/modules/store-billing/types';
import { StoreBilling } from '@/services/adapters/storeBilling';

const PAST_MS = Date.parse('2027-06-10T00:00Z');
const FUTURE_MS = Date.parse('2027-06-19T00:00Z');
const OFFER: NativeOffer = {
  productId: 'canoplan.premium.yearly',
  price: 59.99,
  displayPrice: '59,99 €',
  currencyCode: 'EUR',
};
const PLAY_PURCHASE: PlayStorePurchase = {
  store: 'play_store',
  productId: 'canoplan.plus.monthly',
  purchaseToken: 'token',
  purchaseTimeMs: PAST_MS,
  isPending: false,
  isAcknowledged: false,
};

function encodeClaims(claims: object) {
  return `header.${btoa(JSON.stringify(claims))}.signature`;
}

function buildApplePurchase(claims = {}, renewalClaims = {}): AppStorePurchase {
  return {
    store: 'app_store',
    signedTransaction: encodeClaims({
      productId: OFFER.productId,
      purchaseDate: PAST_MS,
      expiresDate: FUTURE_MS,
      ...claims,
    }),
    signedRenewalInfo: encodeClaims(renewalClaims),
  };
}

function createBilling(purchases: NativePurchase[] = [], offers = [OFFER]) {
  const nativeModule = {
    managementUrl: 'https://example.com',
    listOffers: jest.fn().mockResolvedValue(offers),
    listPurchases: jest.fn().mockResolvedValue(purchases),
    launchPurchase: jest.fn(async (): Promise<NativePurchaseResult> => ({
      outcome: 'cancelled',
    })),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  } satisfies StoreBillingModule;
  const billing = new StoreBilling(
    nativeModule,
    new FakeClock(new Date('2027-06-12T00:00Z'))
  );
  const purchasePremium = () =>
    billing.purchase('premium', 'yearly', 'account');
  return { billing, nativeModule, purchasePremium };
}

describe('getOffers', () => {
  it("returns the store's localised price", async () => {
    expect(await createBilling().billing.getOffers()).toEqual([
      {
        tier: 'premium',
        period: 'yearly',
        price: 59.99,
        displayPrice: '59,99 €',
        currencyCode: 'EUR',
        trialDays: 0,
      },
    ]);
  });

  it.each([
    ['P1W', 0, 7],
    ['P7D', 0, 7],
    ['P4W2D', 0, 30],
    ['P1M', 0.99, 0],
  ])(
    'counts an introductory phase of %s at %s as %s trial days',
    async (period, price, trialDays) => {
      const { billing } = createBilling(
        [],
        [OFFER, { ...OFFER, introductoryPhase: { period, price } }]
      );

      expect(await billing.getOffers()).toMatchObject([{ trialDays }]);
    }
  );

  it('rejects when the store lists no product', async () => {
    await expect(
      createBilling([], []).billing.getOffers()
    ).rejects.toMatchObject({ code: 'store_unavailable' });
  });
});

describe('getEntitlement', () => {
  it.each([
    ['active', {}, {}],
    ['trial', { offerType: 1 }, {}],
    ['grace', { expiresDate: PAST_MS }, { gracePeriodExpiresDate: FUTURE_MS }],
    ['expired', { expiresDate: PAST_MS }, { gracePeriodExpiresDate: PAST_MS }],
    ['expired', { revocationDate: PAST_MS }, {}],
  ])(
    'returns %s for the transaction %j with the renewal info %j',
    async (status, claims, renewalClaims) => {
      const { billing } = createBilling([
        buildApplePurchase(claims, renewalClaims),
      ]);

      expect(await billing.getEntitlement()).toMatchObject({
        tier: 'premium',
        status,
      });
    }
  );

  it('returns the signed transaction and renewal info as the proof', async () => {
    const purchase = buildApplePurchase();

    const { proof } = await createBilling([purchase]).billing.getEntitlement();

    expect(proof).toEqual({
      store: 'app_store',
      proof: purchase.signedTransaction,
      signedRenewalInfo: purchase.signedRenewalInfo,
    });
  });

  it('returns the newest plan after an upgrade', async () => {
    const { billing } = createBilling([
      buildApplePurchase({
        productId: 'canoplan.plus.yearly',
        purchaseDate: PAST_MS - 1,
      }),
      buildApplePurchase(),
    ]);

    expect((await billing.getEntitlement()).tier).toBe('premium');
  });

  it('returns a Google Play purchase as active, without an expiry', async () => {
    expect(
      await createBilling([PLAY_PURCHASE]).billing.getEntitlement()
    ).toEqual({
      tier: 'plus',
      period: 'monthly',
      status: 'active',
      expiresAt: null,
      proof: { store: 'play_store', proof: 'token' },
    });
  });

  it('grants nothing for a pending purchase', async () => {
    const { billing } = createBilling([{ ...PLAY_PURCHASE, isPending: true }]);

    expect(await billing.getEntitlement()).toMatchObject({
      tier: 'none',
      proof: null,
    });
  });

  it('acknowledges only paid purchases that are unacknowledged', async () => {
    const { billing, nativeModule } = createBilling([
      PLAY_PURCHASE,
      { ...PLAY_PURCHASE, purchaseToken: 'pending', isPending: true },
      { ...PLAY_PURCHASE, purchaseToken: 'old', isAcknowledged: true },
    ]);

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token']]);
  });

  it('grants access when the acknowledgement fails', async () => {
    const { billing, nativeModule } = createBilling([PLAY_PURCHASE]);
    nativeModule.acknowledgePurchase.mockRejectedValue(
      new Error('network error')
    );

    expect((await billing.getEntitlement()).status).toBe('active');
  });
});

describe('purchase', () => {
  it('requests the offer with the free trial for the account', async () => {
    const { purchasePremium, nativeModule } = createBilling(
      [],
      [
        { ...OFFER, offerToken: 'base' },
        {
          ...OFFER,
          offerToken: 'trial',
          introductoryPhase: { price: 0, period: 'P1W' },
        },
      ]
    );

    await purchasePremium();

    expect(nativeModule.launchPurchase).toHaveBeenCalledWith({
      productId: 'canoplan.premium.yearly',
      accountId: 'account',
      offerToken: 'trial',
      replacement: null,
    });
  });

  it('replaces the current Google Play subscription', async () => {
    const { purchasePremium, nativeModule } = createBilling([PLAY_PURCHASE]);

    await purchasePremium();

    expect(nativeModule.launchPurchase).toHaveBeenCalledWith(
      expect.objectContaining({
        replacement: { purchaseToken: 'token', mode: 1 },
      })
    );
  });

  it.each<[string, string, NativePurchaseResult]>([
    [
      'purchased',
      'a paid purchase',
      { outcome: 'completed', purchases: [buildApplePurchase()] },
    ],
    [
      'purchased',
      'a product that is already owned',
      { outcome: 'alreadyOwned' },
    ],
    ['pending', 'an unapproved App Store purchase', { outcome: 'pending' }],
    [
      'pending',
      'an unpaid Google Play purchase',
      {
        outcome: 'completed',
        purchases: [{ ...PLAY_PURCHASE, isPending: true }],
      },
    ],
    ['cancelled', 'a dismissed sheet', { outcome: 'cancelled' }],
  ])('returns %s for %s', async (expected, _title, nativeResult) => {
    const { purchasePremium, nativeModule } = createBilling([PLAY_PURCHASE]);
    nativeModule.launchPurchase.mockResolvedValue(nativeResult);

    expect((await purchasePremium()).outcome).toBe(expected);
  });

  it('rejects with purchase_failed when the store fails', async () => {
    const { purchasePremium, nativeModule } = createBilling();
    nativeModule.launchPurchase.mockRejectedValue(
      new Error('payment declined')
    );

    await expect(purchasePremium()).rejects.toMatchObject({
      code: 'purchase_failed',
    });
  });

  it('rejects when the store completes with an expired transaction', async () => {
    const { purchasePremium, nativeModule } = createBilling();
    nativeModule.launchPurchase.mockResolvedValue({
      outcome: 'completed',
      purchases: [buildApplePurchase({ expiresDate: PAST_MS })],
    });

    await expect(purchasePremium()).rejects.toMatchObject({
      code: 'purchase_failed',
    });
  });
});

it('restore reads the purchases after synchronizing them', async () => {
  const { billing, nativeModule } = createBilling();
  nativeModule.syncPurchases.mockImplementation(async () => {
    nativeModule.listPurchases.mockResolvedValue([buildApplePurchase()]);
  });

  expect((await billing.restore()).tier).toBe('premium');
});
