import type { DayRange } from '../calendar/days';
import { sumOf } from '../collections';
import type { Workspace } from '../contract/workspaces';
import { a4Document, type PdfDocument } from '../documents/a4Document';
import { html, type Html } from '../documents/html';
import { table, TABLE_STYLE } from '../documents/table';
import type { Translate } from '../text/translate';
import { describeDays } from './endedOn';
import type { Figure, Overview } from './overview';

/** What a report was asked about. */
export interface Subject extends DayRange {
  workspace: Pick<Workspace, 'name' | 'timeZone' | 'dayStartsAt' | 'forClients'>;
  /** The name of the one person that it is about. */
  person?: string;
  /** The one task or list that it is about. */
  topic?: string;
}

const NAME_WIDTH = 20;
/** No column of figures is narrower than this many letters. */
const FEWEST_LETTERS = 9;

const STYLE = html`<style>
  @page {
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      color: #4b5563;
      font: 8pt sans-serif;
    }
  }
  header p {
    font-size: 11pt;
  }
  .totals {
    display: flex;
    flex-wrap: wrap;
    gap: 8pt;
    margin: 12pt 0 6pt;
  }
  .totals div {
    flex: auto;
    white-space: nowrap;
    padding: 6pt 10pt;
    border-left: 3pt solid;
    border-radius: 4pt;
    background: #f3f4f6;
  }
  .totals b {
    font-size: 14pt;
  }
</style>`;

function total({ label, text, tone }: Figure): Html {
  return html`<div class="${tone ?? 'quiet'}">
    <p class="quiet">${label}</p>
    <b>${text}</b>
  </div>`;
}

function peopleTable(t: Translate, { totals, people }: Overview): Html {
  const lettersOf = ({ text }: Figure): number => Math.max(text.length, FEWEST_LETTERS);
  const letterWidth = (100 - NAME_WIDTH) / sumOf(totals, lettersOf);
  return table({
    title: t('reports.people'),
    columns: [
      { label: t('common.person'), width: NAME_WIDTH },
      ...totals.map((figure) => ({
        label: figure.label,
        width: lettersOf(figure) * letterWidth,
        isFigure: true,
      })),
    ],
    rows: people.map(({ displayName, figures }) => [{ text: displayName }, ...figures]),
  });
}

/** Either report: its heading, the totals, everyone's figures, and then the lines. */
export function reportDocument(
  t: Translate,
  subject: Subject,
  overview: Overview,
  lines: Html[],
): PdfDocument {
  const { workspace, from, to, person, topic } = subject;
  return a4Document({
    name: [overview.title, workspace.name, topic ?? person ?? '', from, to],
    style: html`${STYLE}${TABLE_STYLE}`,
    body: html`<header>
        <h1>${overview.title}</h1>
        <p>${workspace.name}</p>
        <p class="quiet">${describeDays(t, subject)} · ${person ?? t('common.everyone')}</p>
      </header>
      <div class="totals">${overview.totals.map(total)}</div>
      <p class="quiet">${overview.remark}</p>
      ${person ? null : peopleTable(t, overview)} ${lines}`,
  });
}
