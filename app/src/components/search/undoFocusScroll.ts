/** Phones do not scroll a sheet's host to reveal a focused box. */
export function undoFocusScroll(): void {
  return undefined;
}
