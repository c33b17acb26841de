import type { InstanceState } from '../contract/instances';

/** The colours that the app's theme and the documents both have. */
export type ReportTone = 'primary' | 'success' | 'warning' | 'danger' | 'away';

export interface Figure {
  label: string;
  text: string;
  /** A figure of zero has none, so that the others stand out. */
  tone?: ReportTone;
  /** The state of the tasks that it counts, if it counts tasks. */
  state?: InstanceState;
}

export interface PersonFigures {
  memberId: string;
  displayName: string;
  figures: Figure[];
}

/** A report's figures in the reader's words. The screen and the PDF both draw this. */
export interface Overview {
  title: string;
  totals: Figure[];
  people: PersonFigures[];
  /** What the reader must know to trust the totals. */
  remark: string | null;
  /** What to say instead, when the report holds nothing. */
  whyEmpty: string | null;
}
