import { newPassword } from '@studio/core/auth/api';
import { Refusal } from '@studio/core/contract/problem';
import { html } from '@studio/core/html';
import type { FastifyReply } from 'fastify';
import { findLinkOwner, redeemPasswordLink } from './passwordLinks';
import type { Api } from '../http/api';
import { sendDeadLinkPage, sendPage } from '../http/html';

const PAGE = { config: { public: true }, schema: { hide: true } };
const ADVICE = 'It was used or has expired. Ask your studio administrator for a new one.';
type Route = { Params: { token: string } };

function sendForm(reply: FastifyReply, error?: string): FastifyReply {
  return sendPage(
    reply,
    'Choose a password',
    html`<h1>Choose a password</h1>
      <p class="muted">You will sign in to the studio’s app with it. Use at least 8 characters.</p>
      <form class="card" method="post">
        <label for="password">New password</label>
        <input
          id="password"
          name="password"
          type="password"
          autocomplete="new-password"
          minlength="8"
          required
        />
        ${error && html`<p class="error" role="alert">${error}</p>`}
        <button>Set password</button>
      </form>`,
  );
}

/** The page behind invite and reset links. */
export function addPasswordPage({ fastify, services }: Api): void {
  void fastify.register((page, _options, registered) => {
    page.removeAllContentTypeParsers();
    page.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, parsed) => parsed(null, body),
    );

    page.get<Route>('/invite/:token', PAGE, async ({ params }, reply) => {
      const owner = await services.db.acrossStudios((tx) => findLinkOwner(tx, params.token));
      return owner ? sendForm(reply) : sendDeadLinkPage(reply, ADVICE);
    });

    page.post<Route & { Body: string }>('/invite/:token', PAGE, async ({ params, body }, reply) => {
      const password = newPassword.safeParse(new URLSearchParams(body).get('password'));
      if (!password.success) return sendForm(reply.code(400), password.error.issues[0]?.message);
      try {
        const { user } = await redeemPasswordLink(services, params.token, password.data);
        return await sendPage(
          reply,
          'Password set',
          html`<h1>Password set</h1>
            <p class="muted">Open the app and sign in as ${user.email}.</p>
            <p><a href="../app/">Open the app in this browser</a></p>`,
        );
      } catch (error) {
        if (error instanceof Refusal) return sendDeadLinkPage(reply, ADVICE);
        throw error;
      }
    });
    registered();
  });
}
