/** A browser scrolls to a box that takes focus while its sheet is still sliding in, which leaves the sheet too high. */
export function undoFocusScroll(): void {
  for (let box = document.activeElement; box; box = box.parentElement) box.scrollTop = 0;
}
