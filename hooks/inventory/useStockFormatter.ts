import { useTranslation } from 'react-i18next';
import type { StockUnit } from '@/domain/inventory/inventory';
import { useFormatter } from '../useFormatter';

interface StockFormatter {
  getUnitLabel: (unit: StockUnit) => string;
  /** "250 ml", or "3 pieces". */
  formatStock: (amount: number, unit: StockUnit) => string;
}

export function useStockFormatter(): StockFormatter {
  const { t } = useTranslation();
  const { formatQuantity, getUnitSymbol } = useFormatter();
  return {
    getUnitLabel: unit =>
      unit === 'count' ? t('inventory.pieces') : getUnitSymbol(unit),
    formatStock: (amount, unit) => {
      const text = formatQuantity(amount, unit);
      return unit === 'count'
        ? t('inventory.pieceCount', { count: amount, amount: text })
        : text;
    },
  };
}
