const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three digits, then optional decimals after the other separator. */
const GROUPED_PATTERN =
  /^([+-]?[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Parses a number typed with a decimal point or comma. With `hasThousands`,
 * "1,200" and "1.200" are 1200. Returns null when `text` is not a number.
 */
export function parseDecimalInput(
  text: string,
  hasThousands = false
): number | null {
  const trimmedText = text.trim().replace('−', '-');
  const groupedMatch = hasThousands ? GROUPED_PATTERN.exec(trimmedText) : null;
  if (groupedMatch) {
    const [, integerPart = '', , fractionPart = ''] = groupedMatch;
    return Number(`${integerPart.replace(/[.,\s]/g, '')}.${fractionPart}`);
  }
  return DECIMAL_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : null;
}
