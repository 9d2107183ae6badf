import { useTranslation } from 'react-i18next';
import { AppText, Column, ValueText } from '@/components/ui';
import type { PotLight } from '@/domain/room/potLight';
import { useFormatter } from '@/hooks/useFormatter';

export function LightReading({ ppfd, status }: PotLight) {
  const { t } = useTranslation();
  const { formatValue } = useFormatter();
  return (
    <Column align="flex-end">
      <ValueText
        variant="section"
        value={formatValue(ppfd, 'ppfd')}
        unit={t('room.light.ppfd')}
      />
      <AppText
        variant="caption"
        color={status === 'inRange' ? 'green' : 'amber'}
      >
        {t(`room.light.statuses.${status}`)}
      </AppText>
    </Column>
  );
}
