import { ruleRefuses } from '@studio/core/contract/problem';
import type { Scope } from '../scope';

/** Where the studio's links point, or null if no public address is set. Never taken from a request's Host. */
export async function publicBase(scope: Scope): Promise<string | null> {
  return (await scope.studio()).qrBaseUrl ?? scope.services.config.PUBLIC_URL ?? null;
}

/** A link for somebody outside the studio. Refuses, rather than hand out one that works only on the server's machine. */
export async function publicLink(scope: Scope, path: string): Promise<string> {
  const base = await publicBase(scope);
  if (base) return base + path;
  throw ruleRefuses(
    'no_public_address',
    'Links need the studio’s public address. An administrator can set it in Settings › Studio profile.',
  );
}
