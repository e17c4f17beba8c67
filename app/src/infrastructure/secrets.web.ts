// A browser has no keychain, so a secret lasts as long as its tab.
export const readSecret = (key: string): Promise<string | null> =>
  Promise.resolve(sessionStorage.getItem(key));

export function writeSecret(key: string, value: string | null): Promise<void> {
  if (value === null) sessionStorage.removeItem(key);
  else sessionStorage.setItem(key, value);
  return Promise.resolve();
}
