import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { nl } from 'date-fns/locale/nl';
import type { Currency } from '@/domain/currency';
import {
  countDaysBetween,
  parseLocalDate,
  type LocalDate,
} from '@/domain/localDate';
import { DAYS_PER_WEEK } from '@/domain/plan/stagePlan';
import type { Range } from '@/domain/range';
import type { LampSpecification, Pot } from '@/domain/room/room';
import type { Language } from '@/domain/settings';
import {
  getUnit,
  toDisplayValue,
  type Quantity,
  type UnitPreferences,
} from '@/domain/units';
import type { en } from './en';
import { i18n } from './i18n';

export type DateStyle = keyof typeof en.common.datePatterns;

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, es, de, nl };

/** An en dash and a word joiner, which keeps a range on one line. */
const NO_BREAK_DASH = '–\u2060';

/** Constructing an `Intl.NumberFormat` is slow on Hermes. */
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(
  language: Language,
  minDecimals: number,
  maxDecimals: number,
  useGrouping: boolean,
  currencyCode?: string
): Intl.NumberFormat {
  const key = `${language}:${minDecimals}:${maxDecimals}:${useGrouping}:${currencyCode}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
      useGrouping,
      ...(currencyCode && { style: 'currency', currency: currencyCode }),
    });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function createFormatter(
  language: Language,
  preferences: UnitPreferences,
  currency: Currency | null = null
) {
  const t = i18n.getFixedT(language);

  function formatNumber(
    value: number,
    maxDecimals = 0,
    minDecimals = 0,
    useGrouping = true
  ): string {
    // Intl keeps the sign of a negative value that rounds to zero.
    const isZero = Math.abs(value) < 0.5 / 10 ** maxDecimals;
    return getNumberFormat(
      language,
      minDecimals,
      maxDecimals,
      useGrouping
    ).format(isZero ? 0 : value);
  }

  function formatPrice(price: number, currencyCode: string): string {
    return new Intl.NumberFormat(language, {
      style: 'currency',
      currency: currencyCode,
    }).format(price);
  }

  function getUnitSymbol(quantity: Quantity): string {
    return getUnit(quantity, preferences).symbol;
  }

  /** The symbol beside a field, whose text has no currency: "L", "€/kWh". */
  function getFieldSymbol(quantity: Quantity): string {
    const { symbol, isMoney } = getUnit(quantity, preferences);
    return isMoney && currency ? currency.symbol + symbol : symbol;
  }

  /** Converts a stored value or range to the user's unit: "2.2", "22–28", "€0.65". */
  function formatValue(value: number | Range, quantity: Quantity): string {
    if (typeof value !== 'number') {
      const minText = formatValue(value.min, quantity);
      const maxText = formatValue(value.max, quantity);
      return minText === maxText ? minText : minText + NO_BREAK_DASH + maxText;
    }
    const unit = getUnit(quantity, preferences);
    if (unit.isMoney && currency)
      return getNumberFormat(
        language,
        unit.minDecimals ?? 0,
        unit.decimals,
        true,
        currency.code
      ).format(toDisplayValue(value, unit));
    return formatNumber(
      toDisplayValue(value, unit),
      unit.decimals,
      unit.minDecimals
    );
  }

  /** The text of a field: "1200", because deleting a digit of "1,200" would give 1.2. */
  function formatEditableValue(value: number, quantity: Quantity): string {
    const unit = getUnit(quantity, preferences);
    return formatNumber(
      toDisplayValue(value, unit),
      unit.decimals,
      unit.minDecimals,
      false
    );
  }

  /** `formatValue` with the unit: "2.2 L" with a no-break space, or "€0.65/g". */
  function formatQuantity(value: number | Range, quantity: Quantity): string {
    const { symbol, isMoney } = getUnit(quantity, preferences);
    const separator = isMoney && currency ? '' : '\u00a0';
    return `${formatValue(value, quantity)}${separator}${symbol}`.trim();
  }

  /** "pH 6.4", "EC 1.2", or "600 ppm" on a ppm scale. */
  function formatReading(value: number | Range, quantity: 'ph' | 'ec'): string {
    if (quantity === 'ec' && preferences.ecScale !== 'mS')
      return formatQuantity(value, quantity);
    return `${t(`common.${quantity}`)}\u00a0${formatValue(value, quantity)}`;
  }

  /** "pH 6.4 · EC 1.2", without a value that was not measured. */
  function formatPhAndEc(ph?: number | null, ec?: number | null): string {
    return joinDetails(
      typeof ph === 'number' && formatReading(ph, 'ph'),
      typeof ec === 'number' && formatReading(ec, 'ec')
    );
  }

  function formatDate(date: LocalDate | Date, style: DateStyle): string {
    const instant = typeof date === 'string' ? parseLocalDate(date) : date;
    return format(instant, t(`common.datePatterns.${style}`), {
      locale: DATE_LOCALES[language],
    });
  }

  /**
   * For use inside a sentence: "today", "yesterday", "Wednesday" or "3 Mar".
   * The inline patterns carry the article that Spanish needs: "ayer", but "el miércoles".
   */
  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t('common.relativeDays.today');
    if (dayCount === 1) return t('common.relativeDays.tomorrow');
    if (dayCount === -1) return t('common.relativeDays.yesterday');
    return formatDate(
      date,
      Math.abs(dayCount) < DAYS_PER_WEEK ? 'inlineWeekday' : 'inlineShort'
    );
  }

  function formatPotName(pot: Pick<Pot, 'label'>): string {
    return t('common.potName', { label: pot.label });
  }

  /** "120 × 60 cm" */
  function formatDimensions(widthCm: number, depthCm: number): string {
    return `${formatValue(widthCm, 'roundedLength')}\u00a0×\u00a0${formatQuantity(depthCm, 'roundedLength')}`;
  }

  function formatLampRating(
    lamp: Pick<
      LampSpecification,
      'watts' | 'ppf' | 'footprintWCm' | 'footprintDCm'
    >
  ): string {
    return joinDetails(
      formatQuantity(lamp.watts, 'power'),
      formatQuantity(lamp.ppf, 'ppf'),
      formatDimensions(lamp.footprintWCm, lamp.footprintDCm)
    );
  }

  return {
    hasCurrency: currency !== null,
    formatNumber,
    formatPrice,
    getUnitSymbol,
    getFieldSymbol,
    formatValue,
    formatEditableValue,
    formatQuantity,
    formatReading,
    formatPhAndEc,
    formatDate,
    formatRelativeDate,
    formatPotName,
    formatDimensions,
    formatLampRating,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
