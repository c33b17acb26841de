import { html, type Html } from './html';

export interface Column {
  label: string;
  /** Its share of the page's width, in percent. */
  width: number;
  isFigure?: boolean;
}

export interface Cell {
  text: string;
  /** One of the colour classes that every document has. */
  tone?: string;
}

interface Table {
  title: string;
  columns: Column[];
  rows: Cell[][];
}

// Cautious estimates for a portrait page, in lines of text.
const PAGE_HEIGHT = 47;
const ROW_PADDING = 0.5;
const LETTERS_PER_PERCENT = 0.9;

export const TABLE_STYLE = html`<style>
  table {
    margin-top: 16pt;
    break-inside: avoid;
  }
  thead .title {
    padding-left: 0;
    background: none;
    font-size: 12pt;
  }
  td span {
    white-space: pre-line;
  }
  .figure {
    text-align: right;
  }
  .figure + :not(.figure) {
    padding-left: 14pt;
  }
</style>`;

function heightOf(row: Cell[], columns: Column[]): number {
  const lineCounts = columns.map(({ width }, index) => {
    const text = row[index]?.text ?? '';
    return text.split('\n').length + Math.floor(text.length / (width * LETTERS_PER_PERCENT));
  });
  return Math.max(...lineCounts) + ROW_PADDING;
}

function splitIntoPages(rows: Cell[][], columns: Column[]): Cell[][][] {
  const pages: Cell[][][] = [];
  let room = 0;
  for (const row of rows) {
    const height = heightOf(row, columns);
    if (height > room) {
      pages.push([]);
      room = PAGE_HEIGHT;
    }
    pages.at(-1)?.push(row);
    room -= height;
  }
  return pages;
}

/**
 * A table with its title and header row on every page. WebKit, which prints on iPhones, never
 * repeats a header, so a long table is written as several that each fit a page.
 */
export function table({ title, columns, rows }: Table): Html[] {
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
  const cell = ({ text, tone = '' }: Cell, index: number): Html =>
    html`<td class="${alignments[index] ?? ''} ${tone}"><span>${text}</span></td>`;
  const row = (cells: Cell[]): Html =>
    html`<tr>
      ${cells.map(cell)}
    </tr>`;
  return splitIntoPages(rows, columns).map(
    (page) =>
      html`<table>
        ${head}${page.map(row)}
      </table>`,
  );
}
