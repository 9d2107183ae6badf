import { useTranslation } from 'react-i18next';
import { IconChip, ListRow, type IconChipProps } from '@/components/ui';

const FEATURE_ICONS = {
  doctor: { icon: 'medkit-outline', tone: 'green' },
  chat: { icon: 'chatbubbles-outline', tone: 'blue' },
  import: { icon: 'scan-outline', tone: 'violet' },
} satisfies Record<string, IconChipProps>;

export const PREMIUM_FEATURES = ['doctor', 'chat', 'import'] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

interface FeatureRowProps {
  feature: keyof typeof FEATURE_ICONS;
}

export function FeatureRow({ feature }: FeatureRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconChip {...FEATURE_ICONS[feature]} />}
      title={t(`billing.benefits.${feature}.title`)}
      subtitle={t(`billing.benefits.${feature}.message`)}
    />
  );
}
