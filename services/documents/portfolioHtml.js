import { describeRatingScale, describeRatingTrend } from '../../domain/progress.js';
import { drawTrend } from '../../utils/drawings.js';
import { html, renderSvg } from '../../utils/html.js';
import { renderDocument, renderFigure, renderFigureRow, renderSection } from './layout.js';

function renderPair({ title, detail, figures }, imageUris) {
  return html`<div class="pair unbroken">
    <p><b>${title}</b></p>
    <p class="secondary">${detail}</p>
    ${renderFigureRow(figures, imageUris)}
  </div>`;
}

function renderComparison({ title, detail, figures }, imageUris) {
  return html`<div>
    <p><b>${title}</b> <span class="secondary">${detail}</span></p>
    ${figures.map((figure) => renderFigure(figure, imageUris))}
  </div>`;
}

function renderTrend({ label, ratings }) {
  return html`<div class="line cells trend">
    <b>${label}</b>
    <div class="fill">${renderSvg(drawTrend(ratings.map((rating) => rating.level)))}</div>
    <p class="usage">${describeRatingTrend(ratings)}</p>
  </div>`;
}

/** Renders the result of `buildPortfolio`. */
export function renderPortfolioHtml({ letterhead, comparisons, ratings, visits }, imageUris) {
  const columns = comparisons.map((comparison) => renderComparison(comparison, imageUris));
  const pairs = visits.map((visit) => renderPair(visit, imageUris));
  const hasTrend = ratings.dates.length >= 2;
  return renderDocument(letterhead, [
    renderSection('First and latest', [
      columns.length > 0 && html`<div class="grid comparisons unbroken">${columns}</div>`,
    ]),
    hasTrend &&
      html`<div class="unbroken">
        ${renderSection('Ratings over time', [
          html`<p class="secondary">${describeRatingScale(ratings.dates)}</p>`,
          ...ratings.series.map(renderTrend),
        ])}
      </div>`,
    renderSection('Visit by visit', [html`<div class="pairs">${pairs}</div>`]),
  ]);
}
