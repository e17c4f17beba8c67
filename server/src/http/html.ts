import type { FastifyReply } from 'fastify';
import { html, type Html } from '@studio/core/html';

const STYLE = html`<style>
  body {
    margin: 0;
    background: #f2f2f7;
    color: #1c1917;
    font:
      16px/1.45 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  main {
    max-width: 520px;
    margin: 0 auto;
    padding: 32px 18px;
  }
  h1 {
    font-size: 26px;
    letter-spacing: -0.5px;
    margin: 0;
  }
  h2 {
    font-size: 13px;
    color: #696158;
    margin: 24px 0 8px;
  }
  .muted {
    color: #696158;
    font-size: 14px;
    margin: 4px 0;
  }
  .card {
    background: #fff;
    border-radius: 16px;
    padding: 14px;
    margin: 12px 0;
  }
  .error {
    color: #be123c;
    font-weight: 600;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 8px 0;
    text-align: left;
    vertical-align: top;
  }
  tr + tr {
    border-top: 1px solid #e7e5e4;
  }
  .amount {
    text-align: right;
    white-space: nowrap;
    padding-left: 12px;
  }
  label {
    display: block;
    font-size: 12px;
    font-weight: 700;
    text-transform: uppercase;
    color: #696158;
  }
  input,
  button {
    box-sizing: border-box;
    width: 100%;
    border: 0;
    border-radius: 16px;
    font: inherit;
    padding: 0 16px;
  }
  input {
    height: 52px;
    margin: 6px 0 14px;
    background: #f3f1ec;
    outline-color: #ea7600;
  }
  button {
    height: 56px;
    background: #524646;
    color: #fff;
    font-weight: 700;
  }
  a {
    color: #a84f00;
    font-weight: 600;
  }
</style>`;

/** Sends a page for people without the app: fit for a phone, without scripts, and kept out of indexes and caches. */
export function sendPage(reply: FastifyReply, title: string, content: Html): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <main>${content}</main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'x-robots-tag': 'noindex, nofollow', 'cache-control': 'no-store' })
    .send(page.markup);
}

export function sendDeadLinkPage(reply: FastifyReply, advice: string): FastifyReply {
  const title = 'This link no longer works';
  return sendPage(
    reply.code(404),
    title,
    html`<h1>${title}</h1>
      <p class="muted">${advice}</p>`,
  );
}
