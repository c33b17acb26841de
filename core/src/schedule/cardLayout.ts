import { DAYS_IN_WEEK } from '../calendar/weeks';

// Lengths are in the drawing's own units. The whole drawing is scaled to the page's width.
const LOWEST_ROW = 20;
const TALLEST_ROW = 44;
const NARROWEST_TABLE = 880;
const TABLE_GAP = 24;
const NAME_SHARE = 0.25;

const MOST_PEOPLE_IN_LANDSCAPE = 30;
/** The room under the title on an A4 page, as its height over its width. */
const PAGE_SHAPES = { landscape: 0.56, portrait: 1.28 };

export interface CardLayout {
  orientation: keyof typeof PAGE_SHAPES;
  width: number;
  height: number;
  /** They stand side by side. */
  tables: { left: number; firstPerson: number }[];
  peoplePerTable: number;
  rowHeight: number;
  tableWidth: number;
  nameWidth: number;
  dayWidth: number;
}

/** Splits a team into as many tables as best fill one page. */
export function layOutCard(peopleCount: number): CardLayout {
  const orientation = peopleCount > MOST_PEOPLE_IN_LANDSCAPE ? 'portrait' : 'landscape';
  const shape = PAGE_SHAPES[orientation];
  const pageHeight = NARROWEST_TABLE * shape;

  // At half the size, a page holds twice as many tables, each twice as long.
  const rowsAtFullSize = pageHeight / LOWEST_ROW;
  const tableCount = Math.max(1, Math.round(Math.sqrt(peopleCount / rowsAtFullSize)));
  const peoplePerTable = Math.ceil(peopleCount / tableCount);

  const rows = peoplePerTable + 1;
  const rowHeight = Math.min(TALLEST_ROW, Math.max(LOWEST_ROW, Math.floor(pageHeight / rows)));
  const height = rows * rowHeight;
  const tableWidth = Math.max(NARROWEST_TABLE, Math.ceil(height / shape / tableCount));
  const nameWidth = Math.floor(tableWidth * NAME_SHARE);
  return {
    orientation,
    width: tableCount * (tableWidth + TABLE_GAP) - TABLE_GAP,
    height,
    tables: Array.from({ length: tableCount }, (_, index) => ({
      left: index * (tableWidth + TABLE_GAP),
      firstPerson: index * peoplePerTable,
    })),
    peoplePerTable,
    rowHeight,
    tableWidth,
    nameWidth,
    dayWidth: Math.floor((tableWidth - nameWidth) / DAYS_IN_WEEK),
  };
}
