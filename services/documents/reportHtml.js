import { drawFaceMap, drawSeverityMeter } from '../../utils/drawings.js';
import { html, renderSvg } from '../../utils/html.js';
import { renderDocument, renderFigure, renderFigureRow, renderSection } from './layout.js';

const renderNotes = (notes) => notes && html`<p class="notes" dir="auto">${notes}</p>`;

const renderList = (items) =>
  items.length > 0 &&
  html`<ul>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;

function renderType(title, { label, description }) {
  return html`<div>
    <p class="overline">${title}</p>
    <p class="serif">${label}</p>
    <p class="secondary">${description}</p>
  </div>`;
}

function renderOverview({ photoPairs, photoNote, findings }, imageUris) {
  const columns = photoPairs.map(
    (figures) => html`<div>${figures.map((figure) => renderFigure(figure, imageUris))}</div>`,
  );
  const poreLines = findings.pores.map(
    ({ label, description }) => html`<p class="secondary"><b>${label}:</b> ${description}</p>`,
  );
  return html`<div class="overview unbroken">
    ${columns.length > 0 && html`<div class="grid">${columns}</div>`}
    <div class="profile">
      ${renderType('Skin type', findings.skinType)}
      ${renderType('Sun response (Fitzpatrick)', findings.fitzpatrick)}
      <div>
        <p class="overline">Pores</p>
        ${renderSvg(drawFaceMap(findings.poreShapes))} ${poreLines}
      </div>
      ${photoNote && html`<p class="secondary">${photoNote}</p>`}
    </div>
  </div>`;
}

function renderCondition({ label, severity, description, change, notes }) {
  return html`<div class="line">
    <div class="cells">
      <b>${label}</b>
      <div class="meter">${renderSvg(drawSeverityMeter(severity.level))}</div>
      <p class="fill"><b>${severity.label}.</b> ${description}</p>
      ${change && html`<p class="secondary">${change}</p>`}
    </div>
    ${renderNotes(notes)}
  </div>`;
}

function renderRoutineGroup({ label, lines }) {
  const rows = lines.map(
    ({ name, usage }, index) =>
      html`<div class="cells">
        <p class="overline">${index === 0 && label}</p>
        <p class="fill">${name}</p>
        <p class="usage secondary">${usage}</p>
      </div>`,
  );
  return html`<div class="line">${rows}</div>`;
}

/** Renders the result of `buildReport`. */
export function renderReportHtml(report, imageUris) {
  const { conditions, previousDate } = report.findings;
  const modalities = report.modalities.map(
    ({ label, purpose }) => html`<b>${label}</b>${purpose && `: ${purpose}`}`,
  );
  return renderDocument(report.letterhead, [
    renderSection('Your skin analysis', [renderOverview(report, imageUris)]),
    renderSection('Skin conditions', [
      previousDate && html`<p class="secondary">Compared with your visit on ${previousDate}</p>`,
      ...conditions.map(renderCondition),
    ]),
    renderSection('Close-ups', [
      report.closeUps.length > 0 && renderFigureRow(report.closeUps, imageUris),
    ]),
    html`<div class="unbroken">
      ${renderSection('Today’s treatment', [
        report.treatment && html`<p class="serif">${report.treatment}</p>`,
        renderList(modalities),
      ])}
    </div>`,
    renderSection('Post-care', [renderList(report.postCare), renderNotes(report.postCareNotes)]),
    renderSection('Your home routine', report.routine.map(renderRoutineGroup)),
  ]);
}
