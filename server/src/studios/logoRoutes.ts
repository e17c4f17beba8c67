import { notFound } from '@studio/core/contract/problem';
import { removeLogo, uploadLogo } from '@studio/core/studios/api';
import { randomBytes } from 'node:crypto';
import { updateRow } from '../database/rows';
import type { Api } from '../http/api';
import { readLogo } from './logoPicture';

const PUBLIC = { config: { public: true }, schema: { hide: true } };
const TOKEN = /^[\w-]{22}$/;

export function addLogoRoutes(api: Api): void {
  api.exchange(uploadLogo, async ({ request, read, write }) => {
    // Entering the studio checks the caller's role before any picture is decoded.
    await read((scope) => scope.studio());
    const logo = { png: await readLogo(request), token: randomBytes(16).toString('base64url') };
    return write(async ({ tx, studioId }) => {
      await tx
        .insertInto('studioLogos')
        .values(logo)
        .onConflict((conflict) => conflict.column('studioId').doUpdateSet(logo))
        .execute();
      return updateRow(tx, 'studios', studioId, { logoUrl: `/logos/${logo.token}` });
    });
  });

  api.route(removeLogo, async ({ tx, studioId }) => {
    await tx.deleteFrom('studioLogos').where('studioId', '=', studioId).execute();
    return updateRow(tx, 'studios', studioId, { logoUrl: null });
  });

  api.fastify.get<{ Params: { token: string } }>('/logos/:token', PUBLIC, async ({ params }, reply) => {
    if (!TOKEN.test(params.token)) throw notFound('logo');
    const logo = await api.services.db.acrossStudios((tx) =>
      tx.selectFrom('studioLogos').select('png').where('token', '=', params.token).executeTakeFirst(),
    );
    if (!logo) throw notFound('logo');
    // Each upload gets a new token, so the picture at an address never changes.
    return reply
      .type('image/png')
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(Buffer.from(logo.png));
  });
}
