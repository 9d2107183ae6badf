import { useTranslation } from 'react-i18next';
import { AppButton, AppText } from '@/components/ui';
import { getOfferAction, type Offer } from '@/domain/billing/offer';
import { useEntitlement } from '@/hooks/billing/useEntitlement';

interface PurchaseButtonProps {
  offer: Offer;
  isPurchasing: boolean;
  onPress: () => void;
}

/** The stores require the billed price next to the button. */
export function PurchaseButton({
  offer,
  isPurchasing,
  onPress,
}: PurchaseButtonProps) {
  const { t } = useTranslation();
  const action = getOfferAction(offer, useEntitlement());
  const priceKey = action === 'startTrial' ? 'trialPrice' : 'renewalPrice';
  return (
    <>
      <AppButton
        variant="accent"
        label={t(`billing.actions.${action}`, {
          days: offer.trialDays,
          plan: t(`billing.plans.${offer.tier}.${offer.period}`),
        })}
        isDisabled={action === 'none'}
        isLoading={isPurchasing}
        onPress={onPress}
      />
      <AppText variant="caption" color="muted" align="center">
        {t(`billing.${priceKey}.${offer.period}`, {
          price: offer.displayPrice,
        })}
      </AppText>
    </>
  );
}
