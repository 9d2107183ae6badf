import type { PropsWithChildren } from 'react';
import { ScrollBody } from '@/components/ui';
import { useHasPremium } from '@/hooks/billing/useEntitlement';
import type { PremiumFeature } from './FeatureRow';
import { PremiumFeatureList } from './PremiumFeatureList';
import { PremiumUpsell } from './PremiumUpsell';

interface PremiumGuardProps extends PropsWithChildren {
  feature: PremiumFeature;
}

/** Wraps a screen's body, and shows the upsell in its place without Premium. */
export function PremiumGuard({ feature, children }: PremiumGuardProps) {
  if (useHasPremium()) return children;
  return (
    <ScrollBody>
      <PremiumUpsell feature={feature} />
      <PremiumFeatureList />
    </ScrollBody>
  );
}
