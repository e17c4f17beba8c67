import Big from 'big.js';

/** A decimal string with two places, such as `549.99`. */
export type Money = string;

export function toMoney(value: Big.BigSource): Money {
  return new Big(value).toFixed(2, Big.roundHalfUp);
}

export function sumMoney(amounts: readonly Money[]): Money {
  return toMoney(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}

/** `6420.00` reads `6,420.00`, followed by the currency when one is given. */
export function formatMoney(amount: Money, currency?: string): string {
  const grouped = amount.replace(/\B(?=(\d{3})+\.)/g, ',');
  return currency ? `${grouped} ${currency}` : grouped;
}

/**
 * Reads a non-negative number as people type it: `1 250,5`, `1,250.50` or `99`.
 * Three digits after a lone separator (`1,250`) could be read two ways, so that gives null.
 */
export function readDecimal(typed: string): string | null {
  const compact = typed.trim().replace(/[\s'’](?=\d{3}(\D|$))/g, '');
  const grouped = /^(\d{1,3}(?:([.,])\d{3})+)(?!\2)[.,](\d{1,2})$/.exec(compact);
  if (grouped) return toMoney(`${grouped[1]?.replace(/[.,]/g, '')}.${grouped[3]}`);
  return /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/.test(compact) ? toMoney(compact.replace(',', '.')) : null;
}
