import { ListCard } from '@/components/ui';
import { FeatureRow, PREMIUM_FEATURES } from './FeatureRow';

export function PremiumFeatureList() {
  return (
    <ListCard>
      {PREMIUM_FEATURES.map(feature => (
        <FeatureRow key={feature} feature={feature} />
      ))}
    </ListCard>
  );
}
