import { html } from './html.js';

export const PAGE_MARGIN_POINTS = 40;

export const renderStyles = (colors) =>
  html`<style>
    @page {
      margin: ${PAGE_MARGIN_POINTS}pt;
    }
    body {
      margin: 0;
      color: ${colors.onSurface};
      font:
        12px/1.35 -apple-system,
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
      overflow-wrap: anywhere;
      -webkit-text-size-adjust: 100%;
    }
    header {
      display: flex;
      gap: 24px;
      justify-content: space-between;
      align-items: flex-end;
      padding-bottom: 12px;
      border-bottom: 2px solid ${colors.primary};
    }
    .period {
      flex: none;
      text-align: right;
    }
    h1 {
      margin: 0 0 2px;
      font-size: 26px;
      line-height: 1.15;
    }
    h2 {
      margin: 20px 0 8px;
      font-size: 15px;
    }
    p {
      margin: 0;
      color: ${colors.onSurfaceVariant};
    }
    .period b {
      color: ${colors.primary};
      font-size: 15px;
    }
    .averages {
      display: flex;
      gap: 8px;
      margin-bottom: 6px;
    }
    .averages div {
      flex: 1;
      padding: 10px 12px;
      border: 1px solid ${colors.outline};
      border-radius: 10px;
    }
    .averages b {
      font-size: 17px;
    }
    .legend {
      float: right;
      color: ${colors.onSurfaceVariant};
      font-size: 12px;
      font-weight: normal;
    }
    .legend b {
      margin-left: 10px;
    }
    svg {
      display: block;
      width: 100%;
    }
    text {
      fill: ${colors.onSurfaceVariant};
      font-size: 11px;
    }
    .day {
      fill: ${colors.onSurface};
      font-weight: bold;
      text-anchor: middle;
    }
    .weekday {
      font-size: 10px;
      text-anchor: middle;
    }
    .track {
      fill: ${colors.surfaceVariant};
    }
    .sleep {
      color: ${colors.sleepChart};
      fill: currentColor;
    }
    .feed {
      color: ${colors.breast};
      fill: currentColor;
    }
    .flagged {
      color: ${colors.error};
    }
    table {
      width: 100%;
      border-collapse: collapse;
      font-variant-numeric: tabular-nums;
    }
    th,
    td {
      padding: 4px 0 4px 12px;
      border-bottom: 1px solid ${colors.outline};
      text-align: left;
      vertical-align: top;
    }
    th {
      border-color: ${colors.onSurfaceVariant};
      color: ${colors.onSurfaceVariant};
      font-size: 11px;
    }
    tr > :first-child {
      padding-left: 0;
    }
    td.title {
      padding: 0;
      border: 0;
    }
    .totals tr > * + * {
      text-align: right;
    }
    .events th {
      width: 24%;
    }
    .events th:last-child {
      width: auto;
    }
    .events tbody td {
      white-space: pre-line;
    }
    tr,
    .unbroken {
      break-inside: avoid;
    }
    .footnote {
      margin-top: 6px;
      font-size: 10px;
    }
  </style>`;
