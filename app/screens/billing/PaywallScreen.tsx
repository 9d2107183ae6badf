import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckoutNotice } from '@/components/billing/CheckoutNotice';
import { OfferPicker } from '@/components/billing/OfferPicker';
import { PaywallLayout } from '@/components/billing/PaywallLayout';
import { PaywallTerms } from '@/components/billing/PaywallTerms';
import { PurchaseButton } from '@/components/billing/PurchaseButton';
import { TierFeatures } from '@/components/billing/TierFeatures';
import { TrialTimeline } from '@/components/billing/TrialTimeline';
import {
  AppButton,
  FooterBar,
  LoadingView,
  Notice,
  TextButton,
} from '@/components/ui';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { hasWriteAccess } from '@/domain/billing/entitlement';
import {
  findClosestOffer,
  getOfferAction,
  type SubscriptionPlan,
} from '@/domain/billing/offer';
import { useCheckout } from '@/hooks/billing/useCheckout';
import { useEntitlement } from '@/hooks/billing/useEntitlement';
import { useOffers } from '@/hooks/billing/useOffers';
import type { RootScreenProps } from '@/types/navigation';

export function PaywallScreen({
  navigation,
  route,
}: RootScreenProps<'Paywall' | 'FirstPaywall'>) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const entitlement = useEntitlement();
  const isSubscribed = hasWriteAccess(entitlement);
  const isModal = route.name === 'Paywall';
  const { data: offers = [], isError, isFetching, refetch } = useOffers();
  const checkout = useCheckout(text => {
    if (!isModal) return;
    showSnackbar({ text });
    navigation.goBack();
  });
  const [plan, setPlan] = useState<SubscriptionPlan>({
    tier: 'premium',
    period: isSubscribed ? entitlement.period : 'yearly',
  });
  const [returningHeadline] = useState<'change' | 'renew'>(
    isSubscribed ? 'change' : 'renew'
  );
  const headline = isModal ? returningHeadline : 'first';
  const offer = findClosestOffer(offers, plan);
  const action = offer && getOfferAction(offer, entitlement);

  return (
    <PaywallLayout
      title={t(`billing.headlines.${headline}.title`)}
      message={t(`billing.headlines.${headline}.message`)}
      onClose={isModal ? navigation.goBack : undefined}
      headerAction={
        <TextButton
          color="onHeroMuted"
          label={t(
            checkout.isRestoring ? 'billing.restoring' : 'billing.restore'
          )}
          onPress={checkout.startRestore}
        />
      }
      footer={
        <FooterBar>
          <CheckoutNotice checkout={checkout} />
          {offer ? (
            <PurchaseButton
              offer={offer}
              isPurchasing={checkout.isPurchasing}
              onPress={() => checkout.startPurchase(offer)}
            />
          ) : (
            <AppButton
              icon="refresh"
              label={t(isFetching ? 'billing.prices.loading' : 'common.retry')}
              isLoading={isFetching}
              onPress={refetch}
            />
          )}
        </FooterBar>
      }
    >
      {offer && (
        <OfferPicker offers={offers} value={offer} onChange={setPlan} />
      )}
      {!offer && !isError && <LoadingView />}
      {isError && (
        <Notice
          icon="cloud-offline-outline"
          title={t('billing.prices.failedTitle')}
          message={t('billing.prices.failedMessage')}
        />
      )}
      {action === 'changePlan' && (
        <Notice tone="neutral" message={t('billing.changeTerms')} />
      )}
      <TierFeatures tier={(offer ?? plan).tier} />
      {offer && action === 'startTrial' && <TrialTimeline offer={offer} />}
      <PaywallTerms />
    </PaywallLayout>
  );
}
