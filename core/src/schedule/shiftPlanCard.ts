import { eachDay, monthDayOf, weekdayOf } from '../calendar/days';
import type { Cell, PersonWeek, Schedule } from '../contract/schedule';
import { a4Document, type PdfDocument } from '../documents/a4Document';
import { html, type Html } from '../documents/html';
import { shortWeekdayName } from '../text/format';
import { formatDays } from '../text/formatDays';
import type { Translate } from '../text/translate';
import { layOutCard, type CardLayout } from './cardLayout';
import { describeCell } from './describeCell';

const FONT_SIZE = 13;
/** A generous guess at a letter's width, as a share of the font size. */
const LETTER_WIDTH = 0.7;
const COLOURS: Record<Cell['kind'], string> = {
  hours: 'primary',
  dayOff: 'quiet',
  onLeave: 'away',
  empty: 'quiet',
};

function inColumn(layout: CardLayout, column: number, words: string): Html {
  const x = layout.nameWidth + (column + 0.5) * layout.dayWidth;
  return html`<text x="${x}" y="${layout.rowHeight / 2}" text-anchor="middle">${words}</text>`;
}

function headings(t: Translate, layout: CardLayout, { from, to }: Schedule): Html {
  const days = eachDay(from, to).map((day, column) =>
    inColumn(layout, column, `${shortWeekdayName(t, weekdayOf(day))} ${monthDayOf(day)}`),
  );
  return html`<g font-weight="bold">${days}</g>`;
}

function personRow(t: Translate, layout: CardLayout, person: PersonWeek, row: number): Html {
  const { displayName } = person;
  const nameSize = Math.min(FONT_SIZE, layout.nameWidth / (displayName.length * LETTER_WIDTH));
  const cells = person.cells.map((cell, column) => {
    const words = cell.kind === 'empty' ? '–' : describeCell(t, cell);
    return html`<g class="${COLOURS[cell.kind]}">${inColumn(layout, column, words)}</g>`;
  });
  const stripe = row % 2 === 0 ? '#f3f4f6' : 'none';
  return html`<g transform="translate(0 ${(row + 1) * layout.rowHeight})">
    <rect width="${layout.tableWidth}" height="${layout.rowHeight}" rx="4" fill="${stripe}" />
    <text x="6" y="${layout.rowHeight / 2}" font-size="${nameSize}" font-weight="bold"
      >${displayName}</text
    >
    ${cells}
  </g>`;
}

/** The week on one page. It is a drawing, because an HTML table would spill over rather than shrink. */
export function shiftPlanCard(t: Translate, workspace: string, schedule: Schedule): PdfDocument {
  const layout = layOutCard(schedule.people.length);
  const tables = layout.tables.map(({ left, firstPerson }) => {
    const people = schedule.people.slice(firstPerson, firstPerson + layout.peoplePerTable);
    const rows = people.map((person, row) => personRow(t, layout, person, row));
    return html`<g transform="translate(${left} 0)">${headings(t, layout, schedule)}${rows}</g>`;
  });

  return a4Document({
    name: [t('schedule.cardTitle'), workspace, schedule.from],
    orientation: layout.orientation,
    style: html`<style>
      svg {
        display: block;
        width: 100%;
        margin-top: 10pt;
        font-size: ${FONT_SIZE}px;
      }
      text {
        fill: currentColor;
        dominant-baseline: central;
        text-rendering: geometricPrecision;
      }
    </style>`,
    body: html`<h1>${t('schedule.cardTitle')}</h1>
      <p class="quiet">${workspace} · ${formatDays(t, schedule)}</p>
      <svg viewBox="0 0 ${layout.width} ${layout.height}">${tables}</svg>`,
  });
}
