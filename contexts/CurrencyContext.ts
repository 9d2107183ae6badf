import { createContext } from 'react';
import type { Currency } from '@/domain/currency';

/** Null when the phone reports no currency. */
export const CurrencyContext = createContext<Currency | null>(null);
