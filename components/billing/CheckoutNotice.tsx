import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import type { Checkout } from '@/hooks/billing/useCheckout';
import { useErrorMessage } from '@/hooks/useErrorMessage';

const OUTCOME_APPEARANCES = {
  pending: { tone: 'blue', icon: 'hourglass-outline' },
  deferred: { tone: 'green', icon: 'calendar-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
  nothingToRestore: { tone: 'amber', icon: 'search-outline' },
} as const;

interface CheckoutNoticeProps {
  checkout: Checkout;
}

/** Explains a purchase or restore that left the entitlement as it was. */
export function CheckoutNotice({
  checkout: { outcome, error },
}: CheckoutNoticeProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error) return <Notice tone="red" message={getErrorMessage(error)} />;
  if (!outcome || outcome === 'purchased' || outcome === 'restored')
    return null;
  return (
    <Notice
      {...OUTCOME_APPEARANCES[outcome]}
      title={t(`billing.outcomes.${outcome}.title`)}
      message={t(`billing.outcomes.${outcome}.message`)}
    />
  );
}
