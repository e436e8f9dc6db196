import escapeHtml from 'escape-html';
import { Router } from 'express';
import { DEMO_PEOPLE } from '../scenarios/demo-people.ts';
import { signIn } from '../scenarios/users.ts';
import type { Stack } from './stack.ts';

function renderMessages(messages: { to: string; subject: string; text: string }[]): string {
  const articles = messages.map(({ to, subject, text }) => {
    const body = escapeHtml(text).replace(/^https?:\/\/\S+$/gm, '<a href="$&">$&</a>');
    return `<article><h3>${escapeHtml(subject)}</h3><small>To ${escapeHtml(to)}</small><p>${body}</p></article>`;
  });
  return articles.reverse().join('') || '<p>None yet.</p>';
}

function renderInbox({ emails, pushSender }: Stack): string {
  const pushes = pushSender.pushes.map(({ device, message }) => ({
    to: `device ${device.token}`,
    subject: message.title,
    text: message.body,
  }));
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Pora inbox</title>
    <meta http-equiv="refresh" content="5"><meta name="viewport" content="width=device-width">
    <style>
      body { font: 16px system-ui; display: flex; flex-wrap: wrap; gap: 2rem; margin: 1rem 2rem }
      section { flex: 1 1 20rem } article { border-top: 1px solid; white-space: pre-wrap }
    </style>
    <section><h2>Email</h2>${renderMessages(emails)}</section>
    <section><h2>Pushes</h2>${renderMessages(pushes)}</section>`;
}

/** The inbox page and the endpoints behind the dev app's push relay and demo sign-in. */
export function createDevRouter(stack: Stack): Router {
  const router = Router();
  router.get('/inbox', (_request, response) => response.send(renderInbox(stack)));
  router.get('/pushes', (request, response) =>
    response.json(stack.pushSender.pushes.slice(Number(request.query.offset))),
  );
  for (const [key, person] of Object.entries(DEMO_PEOPLE)) {
    router.post(`/sign-in/${key}`, async (_request, response) => {
      const { token, profile } = await signIn(stack, person);
      response.json({ token, profile });
    });
  }
  return router;
}
