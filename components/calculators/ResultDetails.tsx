import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, ValueText } from '@/components/ui';
import { OUTPUT_QUANTITIES, type Output } from '@/domain/calculators/result';
import { useFormatter } from '@/hooks/useFormatter';

interface ResultDetailsProps {
  details: Output[];
}

export function ResultDetails({ details }: ResultDetailsProps) {
  const { t } = useTranslation();
  const { formatValue, getUnitSymbol } = useFormatter();
  return (
    <ListCard>
      {details.map(({ name, value }) => (
        <ListRow
          key={name}
          title={t(`calculators.outputs.${name}`)}
          titleColor="muted"
          trailing={
            <ValueText
              value={formatValue(value, OUTPUT_QUANTITIES[name])}
              unit={getUnitSymbol(OUTPUT_QUANTITIES[name])}
            />
          }
        />
      ))}
    </ListCard>
  );
}
