import { getLocales } from 'expo-localization';
import type { Currency } from '@/domain/currency';

/** Returns the currency of the phone's region, or null when the phone reports none. */
export function readDeviceCurrency(): Currency | null {
  const [{ currencyCode: code, currencySymbol: symbol }] = getLocales();
  return code ? { code, symbol: symbol ?? code } : null;
}
