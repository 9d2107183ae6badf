import { useTranslation } from 'react-i18next';
import { FilterPill } from '@/components/ui';
import type { Pot } from '@/domain/room/room';
import { useFormatter } from '@/hooks/useFormatter';

interface PotFilterProps {
  pots: Pot[];
  potId: string | undefined;
  onChange: (potId: string | undefined) => void;
}

export function PotFilter({ pots, potId, onChange }: PotFilterProps) {
  const { t } = useTranslation();
  const { formatPotName } = useFormatter();
  return (
    <FilterPill
      title={t('journal.filters.pot')}
      options={pots}
      getLabel={formatPotName}
      value={pots.find(({ id }) => id === potId) ?? null}
      onChange={pot => onChange(pot?.id)}
    />
  );
}
