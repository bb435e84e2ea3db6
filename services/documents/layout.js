import { html } from '../../utils/html.js';
import { STYLESHEET } from './stylesheet.js';

/** `imageUris` maps a photo id to its data URI, or to null if the photo could not be loaded. */
export function renderFigure({ photo, caption }, imageUris) {
  const uri = imageUris.get(photo.id);
  const content = uri
    ? html`<img src="${uri}" alt="${caption}" />`
    : html`<p class="secondary">Photo not available</p>`;
  return html`<figure>
    <div class="frame">${content}</div>
    <figcaption>${caption}</figcaption>
  </figure>`;
}

export function renderFigureRow(figures, imageUris) {
  return html`<div class="grid unbroken">
    ${figures.map((figure) => renderFigure(figure, imageUris))}
  </div>`;
}

/** Renders nothing if every block is empty. */
export function renderSection(title, blocks) {
  return (
    blocks.some(Boolean) &&
    html`<section>
      <h2>${title}</h2>
      ${blocks}
    </section>`
  );
}

export function renderDocument(letterhead, sections) {
  const { title, businessName, practitionerName, clientName, isPractice } = letterhead;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}: ${clientName}</title>
        ${STYLESHEET}
      </head>
      <body>
        <header class="row">
          <div>
            <p class="serif"><bdi>${businessName ?? practitionerName}</bdi></p>
            ${businessName && html`<p class="secondary"><bdi>${practitionerName}</bdi></p>`}
          </div>
          <p class="overline">${title}</p>
        </header>
        <div class="row">
          <h1><bdi>${clientName}</bdi></h1>
          <p>${isPractice && html`<span class="badge">Practice</span>`} ${letterhead.date}</p>
        </div>
        ${sections}
        <footer>
          <p>${title} for <bdi>${clientName}</bdi>, ${letterhead.date}.</p>
          <p>${letterhead.footer}</p>
        </footer>
      </body>
    </html>`.text;
}
