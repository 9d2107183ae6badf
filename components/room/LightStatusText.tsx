import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui';
import type { PotLight } from '@/domain/potLight';

type LightStatusTextProps = Pick<PotLight, 'status'>;

export function LightStatusText({ status }: LightStatusTextProps) {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color={status === 'inRange' ? 'green' : 'amber'}>
      {t(`room.light.statuses.${status}`)}
    </AppText>
  );
}
