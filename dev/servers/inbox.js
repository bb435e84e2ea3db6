import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import express from 'express';
import { simpleParser } from 'mailparser';
import { html } from '../../utils/html.js';
import { palette } from '../../utils/theme.js';

function renderMessage({ id, to, subject, date, text, attachments }) {
  const links = attachments.map(
    ({ filename }, index) => html`<a href="/${id}/${index}">${filename}</a>`,
  );
  return html`<article>
    <h2>${subject}</h2>
    <small>To ${to.text} · ${date.toLocaleString()}</small>
    <p>${text}</p>
    ${links}
  </article>`;
}

function renderInbox(messages) {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <meta http-equiv="refresh" content="10" />
      <title>Skinloupe development inbox</title>
      <style>
        body {
          max-width: 680px;
          margin: auto;
          padding: 16px;
          background: ${palette.page};
          color: ${palette.text};
          font: 15px/1.5 system-ui;
        }
        article {
          margin: 14px 0;
          padding: 16px;
          border: 1px solid ${palette.border};
          border-radius: 16px;
          background: ${palette.surface};
        }
        h2 {
          margin: 0;
          font-size: 17px;
        }
        p {
          white-space: pre-line;
        }
        a {
          color: ${palette.primaryText};
          font-weight: 600;
        }
      </style>
      <h1>Development inbox</h1>
      ${messages.length > 0 ? messages.map(renderMessage) : html`<p>No mail yet. Reports and reset codes arrive here.</p>`}
    </html>`.text;
}

/** Keeps mail as files in `directory`. Returns `storeMessage(raw)`, and an app that shows them. */
export async function createInbox(directory) {
  await mkdir(directory, { recursive: true });

  async function listMessages() {
    const ids = (await readdir(directory)).sort().reverse();
    return Promise.all(
      ids.map(async (id) => ({ ...(await simpleParser(await readFile(join(directory, id)))), id })),
    );
  }

  const app = express();
  app.get('/', async (_request, response) => response.send(renderInbox(await listMessages())));
  app.get('/:id/:index', async ({ params }, response) => {
    const message = (await listMessages()).find(({ id }) => id === params.id);
    const attachment = message?.attachments.at(params.index);
    if (attachment) response.type(attachment.contentType).send(attachment.content);
    else response.sendStatus(404);
  });

  return {
    app,
    storeMessage: (raw) => writeFile(join(directory, `${Date.now()}-${randomUUID()}.eml`), raw),
  };
}
