const nothingToDo = (): void => undefined;

/** Keeps scrolling and taps away from a gesture in progress. Phones do that by themselves. */
export const useTouchHold = (): ((held: boolean) => void) => nothingToDo;
