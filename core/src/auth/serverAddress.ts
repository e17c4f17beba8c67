import type { z } from 'zod';
import { requiredText } from '../contract/fields';

const ADDRESS = /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** Reads a server's address as people type or paste it, including a link to its web app or an invite. */
function normalise(typed: string): string {
  const address = typed.includes('://') ? typed : `https://${typed}`;
  return address
    .replace(/^\w+:/, (scheme) => scheme.toLowerCase())
    .replace(/([^/])(\/app|\/invite\/[\w-]+)?\/*$/, '$1');
}

export const serverAddress = ({ allowHttp }: { allowHttp: boolean }): z.ZodType<string, string> =>
  requiredText('Enter your studio’s server address', 300)
    .transform(normalise)
    .refine((address) => ADDRESS.test(address), 'Use an address like studio.example.com')
    .refine(
      (address) => allowHttp || address.startsWith('https://'),
      'Use an https:// address, so that your data is encrypted',
    );

/** Completes a link that the server gave as a bare path. */
export const onServer = (server: string, link: string): string =>
  link.startsWith('/') ? server + link : link;
