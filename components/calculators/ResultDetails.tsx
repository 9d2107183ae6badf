import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, QuantityText } from '@/components/ui';
import { OUTPUT_QUANTITIES, type Output } from '@/domain/calculators/result';

interface ResultDetailsProps {
  details: Output[];
}

export function ResultDetails({ details }: ResultDetailsProps) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {details.map(({ name, value }) => (
        <ListRow
          key={name}
          title={t(`calculators.outputs.${name}`)}
          titleColor="muted"
          trailing={
            <QuantityText value={value} quantity={OUTPUT_QUANTITIES[name]} />
          }
        />
      ))}
    </ListCard>
  );
}
