import { useTranslation } from 'react-i18next';
import { IconChip, ListRow, type IconChipProps } from '@/components/ui';

export const PREMIUM_FEATURES = ['doctor', 'chat', 'import'] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];
type Feature = 'plan' | 'journal' | 'room' | 'tools' | PremiumFeature;

const FEATURE_ICONS: Record<Feature, IconChipProps> = {
  plan: { icon: 'water-outline', tone: 'blue' },
  journal: { icon: 'images-outline', tone: 'green' },
  room: { icon: 'sunny-outline', tone: 'amber' },
  tools: { icon: 'calculator-outline', tone: 'violet' },
  doctor: { icon: 'medkit-outline', tone: 'green' },
  chat: { icon: 'chatbubbles-outline', tone: 'violet' },
  import: { icon: 'scan-outline', tone: 'amber' },
};
const LOCKED_ICON: IconChipProps = {
  icon: 'lock-closed-outline',
  tone: 'neutral',
};

interface FeatureRowProps {
  feature: Feature;
  /** Marks a Premium feature that the selected plan lacks. */
  isLocked?: boolean;
}

export function FeatureRow({ feature, isLocked = false }: FeatureRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        <IconChip {...(isLocked ? LOCKED_ICON : FEATURE_ICONS[feature])} />
      }
      title={t(`billing.features.${feature}.title`)}
      titleColor={isLocked ? 'muted' : 'text'}
      subtitle={
        isLocked
          ? t('billing.premiumOnly')
          : t(`billing.features.${feature}.message`)
      }
    />
  );
}
