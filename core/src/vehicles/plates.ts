/** The stored form of a plate: upper-case, without spaces. */
export const normalisePlate = (typed: string): string =>
  typed.normalize('NFKC').replace(/\s/g, '').toUpperCase();
