import { useTranslation } from 'react-i18next';
import { IconChip, ListCard, ListRow } from '@/components/ui';

const TIPS = [
  { tip: 'distance', icon: 'scan-outline', tone: 'green' },
  { tip: 'light', icon: 'sunny-outline', tone: 'amber' },
  { tip: 'underside', icon: 'bug-outline', tone: 'violet' },
] as const;

export function PhotoTips() {
  const { t } = useTranslation();
  return (
    <ListCard>
      {TIPS.map(({ tip, icon, tone }) => (
        <ListRow
          key={tip}
          leading={<IconChip icon={icon} tone={tone} />}
          title={t(`ai.doctor.tips.${tip}.title`)}
          subtitle={t(`ai.doctor.tips.${tip}.message`)}
        />
      ))}
    </ListCard>
  );
}
