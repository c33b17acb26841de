import { html, type Html } from './html';

export interface TableColumn {
  label: string;
  /** Its share of the page's width, in percent. */
  width: number;
  isFigure?: boolean;
}

export interface TableCell {
  text: string;
  /** One of the colour classes that every document has. */
  tone?: string;
  /** Stands out, in black and white too. */
  isMarked?: boolean;
}

interface Table {
  title: string;
  columns: TableColumn[];
  rows: TableCell[][];
}

/** A table of more has smaller letters. */
const MOST_ROOMY_COLUMNS = 6;

export const TABLE_STYLE = html`<style>
  table {
    margin-top: 16pt;
  }
  thead {
    break-after: avoid;
  }
  thead .title {
    padding-left: 0;
    background: none;
    font-size: 12pt;
  }
  td span {
    white-space: pre-line;
  }
  .marked {
    background: #fef3c7;
    font-weight: bold;
  }
  .dense {
    font-size: 8pt;
  }
  .figure {
    text-align: right;
  }
  .figure + :not(.figure) {
    padding-left: 14pt;
  }
</style>`;

/** A table that runs on over as many pages as it needs. One with no rows is left out. */
export function table({ title, columns, rows }: Table): Html {
  if (rows.length === 0) return html``;
  const alignments = columns.map(({ isFigure }) => (isFigure ? 'figure' : ''));
  const head = html`<colgroup>
      ${columns.map(({ width }) => html`<col style="width: ${width}%" />`)}
    </colgroup>
    <thead>
      <tr>
        <th class="title" colspan="${columns.length}">${title}</th>
      </tr>
      <tr>
        ${columns.map(({ label }, index) => html`<th class="${alignments[index] ?? ''}">${label}</th>`)}
      </tr>
    </thead>`;
  const cell = ({ text, tone = '', isMarked }: TableCell, index: number): Html =>
    html`<td class="${alignments[index] ?? ''} ${tone} ${isMarked ? 'marked' : ''}">
      <span>${text}</span>
    </td>`;
  const row = (cells: TableCell[]): Html =>
    html`<tr>
      ${cells.map(cell)}
    </tr>`;
  return html`<table class="${columns.length > MOST_ROOMY_COLUMNS ? 'dense' : ''}">
    ${head}${rows.map(row)}
  </table>`;
}
