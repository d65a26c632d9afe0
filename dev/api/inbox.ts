import escapeHtml from 'escape-html';
import fastify, { type FastifyInstance } from 'fastify';
import type { Attachment } from 'mailparser';

import type { CaughtMail } from './smtp-catcher';

function renderAttachment({ filename = 'attachment', content }: Attachment): string {
  const name = escapeHtml(filename);
  const url = `data:application/octet-stream;base64,${content.toString('base64')}`;
  return `<p><a download="${name}" href="${url}">${name}</a></p>`;
}

function renderMessage({ to, subject, text, attachments }: CaughtMail): string {
  return `
    <article>
      <h2>${escapeHtml(subject)}</h2>
      <p>To ${escapeHtml(to)}</p>
      <pre>${escapeHtml(text)}</pre>
      ${attachments.map(renderAttachment).join('')}
    </article>`;
}

function renderInbox(messages: CaughtMail[]): string {
  return `<!doctype html>
    <html lang="en-GB">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Fernday development inbox</title>
    <style>
      :root { color-scheme: light dark; font: 1rem/1.5 system-ui, sans-serif; }
      body { max-width: 40rem; margin: auto; padding: 16px; }
      article { margin: 16px 0; padding: 0 16px; border: 1px solid gray; border-radius: 12px; }
      pre { white-space: pre-wrap; }
    </style>
    <h1>Development inbox</h1>
    <p><a href="/">Check for new mail</a></p>
    ${messages.map(renderMessage).reverse().join('') || '<p>No mail yet. Sign in to get a code.</p>'}`;
}

/** Builds a one-page site that lists `messages`, newest first. */
export function buildInbox(messages: CaughtMail[]): FastifyInstance {
  return fastify().get('/', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderInbox(messages)),
  );
}
