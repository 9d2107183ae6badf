const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three digits, then optional decimals after the other separator. */
const GROUPED_PATTERN =
  /^([+-]?0*[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Returns `text` in JavaScript's number syntax, or null when it is not a number. */
function normalizeDecimalText(
  text: string,
  hasThousands: boolean
): string | null {
  const groupedMatch = hasThousands ? GROUPED_PATTERN.exec(text) : null;
  if (groupedMatch) {
    const [, integerPart = '', , fractionPart = ''] = groupedMatch;
    return `${integerPart.replace(/[.,\s]/g, '')}.${fractionPart}`;
  }
  return DECIMAL_PATTERN.test(text) ? text.replace(',', '.') : null;
}

/**
 * Parses a number typed with a decimal point or comma. With `hasThousands`,
 * "1,200" and "1.200" are 1200. Returns null when `text` is not a finite number.
 */
export function parseDecimalInput(
  text: string,
  hasThousands = false
): number | null {
  const normalizedText = normalizeDecimalText(
    text.trim().replace('−', '-'),
    hasThousands
  );
  if (normalizedText === null) return null;
  // Adding 0 turns -0 into 0.
  const value = Number(normalizedText) + 0;
  return Number.isFinite(value) ? value : null;
}
