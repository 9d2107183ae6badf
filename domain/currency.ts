export interface Currency {
  /** ISO 4217, such as "EUR". */
  code: string;
  symbol: string;
}
