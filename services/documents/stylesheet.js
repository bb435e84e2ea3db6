import { html } from '../../utils/html.js';
import { palette } from '../../utils/theme.js';

// System fonts only: linked fonts can print blank on Android.
export const STYLESHEET = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  @page {
    @bottom-right {
      content: counter(page) ' of ' counter(pages);
      color: ${palette.textSecondary};
      font: 8pt sans-serif;
    }
  }
  body {
    color: ${palette.text};
    font:
      10pt/1.42 -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  .serif {
    color: ${palette.heading};
    font-family: Georgia, 'Noto Serif', serif;
    font-weight: 400;
    line-height: 1.25;
  }
  h1 {
    font-size: 23pt;
  }
  h2 {
    margin: 16pt 0 7pt;
    padding-bottom: 4pt;
    border-bottom: 0.75pt solid ${palette.borderStrong};
    font-size: 14pt;
    break-after: avoid;
  }
  .serif {
    font-size: 13pt;
  }
  b {
    color: ${palette.heading};
    font-weight: 600;
  }
  svg {
    display: block;
    width: 100%;
  }
  header {
    padding-bottom: 9pt;
    margin-bottom: 12pt;
    border-bottom: 1.5pt solid ${palette.primary};
  }
  footer {
    margin-top: 16pt;
    padding-top: 7pt;
    border-top: 0.75pt solid ${palette.borderStrong};
    break-before: avoid;
  }
  figure,
  footer,
  li,
  .unbroken {
    break-inside: avoid;
  }
  .row {
    display: flex;
    gap: 16pt;
    justify-content: space-between;
    align-items: baseline;
  }
  .row > :last-child {
    flex-shrink: 0;
  }
  .overline {
    color: ${palette.primaryText};
    font-size: 7.5pt;
    font-weight: 600;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  .secondary,
  figcaption,
  footer {
    color: ${palette.textSecondary};
    font-size: 8.5pt;
  }
  .badge {
    padding: 1.5pt 7pt;
    margin-right: 6pt;
    border: 0.75pt solid;
    border-radius: 9pt;
    color: ${palette.primaryText};
    font-size: 8.5pt;
    font-weight: 600;
  }
  .notes {
    margin-top: 3pt;
    white-space: pre-line;
  }
  .grid {
    display: flex;
    gap: 7pt;
  }
  .grid > * {
    flex: 0 1 110pt;
    min-width: 0;
  }
  figure {
    margin-bottom: 5pt;
  }
  figcaption {
    margin-top: 2pt;
  }
  .frame {
    position: relative;
    padding-top: 133.33%;
    overflow: hidden;
    border-radius: 5pt;
    background: ${palette.inset};
  }
  .frame > * {
    position: absolute;
    top: 0;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
  .frame > p {
    padding: 45% 6pt 0;
    text-align: center;
  }
  .overview {
    display: flex;
    gap: 18pt;
  }
  .overview > .grid {
    flex: 0 1 auto;
    min-width: 0;
  }
  .overview > .grid > * {
    width: 110pt;
  }
  .profile {
    flex: 1 0 140pt;
  }
  .profile > div {
    margin-bottom: 7pt;
  }
  .profile svg {
    width: 74pt;
    margin: 3pt 0;
  }
  .line {
    padding: 4.5pt 0;
    border-bottom: 0.5pt solid ${palette.border};
  }
  .line:last-child {
    border-bottom: 0;
  }
  .cells {
    display: flex;
    gap: 10pt;
    align-items: baseline;
    break-inside: avoid;
  }
  .cells > :first-child {
    flex: 0 0 78pt;
  }
  .cells > .fill {
    flex: 1;
    min-width: 0;
  }
  .usage {
    flex: 0 0 30%;
  }
  .meter {
    flex: 0 0 42pt;
  }
  .trend {
    align-items: center;
  }
  .trend svg {
    max-width: 205pt;
  }
  ul {
    padding-left: 13pt;
  }
  li {
    margin: 3pt 0;
  }
  li::marker {
    color: ${palette.primary};
  }
  .line .notes {
    margin-left: 140pt;
  }
  .comparisons > * {
    flex: 0 1 33.3%;
  }
  .pairs {
    orphans: 1;
    widows: 1;
  }
  .pair {
    display: inline-block;
    width: 50%;
    padding: 0 36pt 6pt 0;
    vertical-align: top;
  }
  .pair .grid {
    margin-top: 3pt;
  }
  .pair .grid > * {
    flex: 0 1 50%;
  }
</style>`;
