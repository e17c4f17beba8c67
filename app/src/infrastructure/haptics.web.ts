/** Browsers get no haptics. */
export const buzz: (strength?: 'Light' | 'Medium') => void = () => undefined;
