import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OnboardingHero } from '@/components/auth/OnboardingHero';
import { TierCard } from '@/components/billing/TierCard';
import {
  AppButton,
  FooterBar,
  Notice,
  PillGroup,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
  ScrollBody,
  TextButton,
} from '@/components/ui';
import {
  BILLING_PERIODS,
  type BillingPeriod,
  type PaidTier,
} from '@/domain/entitlement';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { usePaywall } from '@/hooks/billing/usePaywall';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { RootScreenProps } from '@/types/navigation';

export function PaywallScreen({
  navigation,
  route,
}: RootScreenProps<'Paywall' | 'FirstPaywall'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const signOut = useSignOut();
  const { offers, purchase, restore } = usePaywall();
  const [tier, setTier] = useState<PaidTier>('premium');
  const [period, setPeriod] = useState<BillingPeriod>('yearly');
  const selectedOffer = offers.data?.find(
    offer => offer.tier === tier && offer.period === period
  );
  const failure = purchase.error ?? restore.error;
  const isModal = route.name === 'Paywall';

  function closeIfSubscribed(isSubscribed: boolean): void {
    if (isSubscribed && isModal) navigation.goBack();
  }

  return (
    <Screen>
      {isModal && <ScreenHeader isModal />}
      <ScrollBody>
        <OnboardingHero
          stage="flowering"
          title={t('billing.title')}
          message={t('billing.message')}
        />
        <QueryView query={offers}>
          {allOffers => (
            <>
              <PillGroup
                options={BILLING_PERIODS}
                getLabel={option => t(`billing.periods.${option}`)}
                value={period}
                onChange={setPeriod}
              />
              {allOffers
                .filter(offer => offer.period === period)
                .map(offer => (
                  <TierCard
                    key={offer.tier}
                    offer={offer}
                    isSelected={offer === selectedOffer}
                    onPress={() => setTier(offer.tier)}
                  />
                ))}
            </>
          )}
        </QueryView>
        <Row gap="xl" justify="center">
          <TextButton
            label={t('billing.restore')}
            onPress={() =>
              restore.mutate(undefined, { onSuccess: closeIfSubscribed })
            }
          />
          <TextButton label={t('auth.signOut.action')} onPress={signOut} />
        </Row>
      </ScrollBody>
      {selectedOffer && (
        <FooterBar>
          {failure && <Notice tone="red" message={getErrorMessage(failure)} />}
          {restore.data === false && (
            <Notice message={t('billing.nothingToRestore')} />
          )}
          <AppButton
            label={
              selectedOffer.trialDays > 0
                ? t('billing.startTrial', { days: selectedOffer.trialDays })
                : t('billing.subscribe')
            }
            isLoading={purchase.isPending}
            onPress={() =>
              purchase.mutate(selectedOffer, {
                onSuccess: outcome =>
                  closeIfSubscribed(outcome === 'purchased'),
              })
            }
          />
        </FooterBar>
      )}
    </Screen>
  );
}
