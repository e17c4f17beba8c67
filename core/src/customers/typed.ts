export type TypedGuess = Record<'name' | 'phone' | 'email' | 'plate', string>;

function fieldFor(typed: string): keyof TypedGuess {
  if (typed.includes('@')) return 'email';
  if (/^\+?[\d\s()./-]+$/.test(typed)) return 'phone';
  return /\d/.test(typed) && /^[\p{L}\d -]{1,10}$/u.test(typed) ? 'plate' : 'name';
}

/** Puts a search that found nothing into the field of a new customer that it looks like. */
export function placeTyped(typed = ''): TypedGuess {
  return { name: '', phone: '', email: '', plate: '', [fieldFor(typed.trim())]: typed.trim() };
}
