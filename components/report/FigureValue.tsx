import { useTranslation } from 'react-i18next';
import { AppText, QuantityText } from '@/components/ui';
import type { Quantity } from '@/domain/units';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

interface FigureValueProps {
  /** Null reads "No data". */
  value: number | null;
  quantity: Quantity;
  variant?: TextVariant;
}

export function FigureValue({
  value,
  quantity,
  variant = 'section',
}: FigureValueProps) {
  const { t } = useTranslation();
  if (value === null)
    return (
      <AppText
        color="muted"
        style={{ lineHeight: TEXT_STYLES[variant].lineHeight }}
      >
        {t('harvest.noData')}
      </AppText>
    );
  return <QuantityText variant={variant} value={value} quantity={quantity} />;
}
