import { html, type Html } from './html';

/** In points, 72 to the inch. */
const A4 = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };
const MARGIN = 36;
/** Keeps a file name of several parts within the 255 bytes that phones allow. */
const NAME_PART_LENGTH = 40;

type Orientation = keyof typeof A4;

export interface PdfDocument {
  /** Without `.pdf`. */
  fileName: string;
  html: string;
  page: { width: number; height: number; margin: number };
}

interface Parts {
  /** What the file is named after, such as its title, the workspace and a day. */
  name: string[];
  orientation?: Orientation;
  /** A `<style>` element that adds to the look that all documents share. */
  style?: Html;
  body: Html;
}

function fileNameOf(parts: string[]): string {
  const words = parts.flatMap(
    (part) =>
      part
        .normalize('NFC')
        .slice(0, NAME_PART_LENGTH)
        .match(/[\w\u00c0-\u024f]+/g) ?? [],
  );
  return words.join('-');
}

function sharedStyle(orientation: Orientation): Html {
  return html`<style>
    @page {
      size: A4 ${orientation};
      margin: ${MARGIN}pt;
    }
    body {
      margin: 0;
      color: #111827;
      font:
        9.5pt/1.35 -apple-system,
        Roboto,
        'Segoe UI',
        'Noto Sans',
        sans-serif;
      font-variant-ligatures: none;
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    h1 {
      margin: 0;
      font-size: 18pt;
    }
    p {
      margin: 0;
    }
    table {
      width: 100%;
      border-collapse: collapse;
      table-layout: fixed;
    }
    tr {
      break-inside: avoid;
    }
    th,
    td {
      padding: 2.5pt 5pt;
      border-bottom: 0.5pt solid #e5e7eb;
      text-align: left;
      vertical-align: top;
    }
    thead th {
      background: #f3f4f6;
    }
    .quiet {
      color: #4b5563;
    }
    .success {
      color: #047857;
    }
    .warning {
      color: #b45309;
    }
    .danger {
      color: #b91c1c;
    }
    .away {
      color: #6d28d9;
    }
    .primary {
      color: #2563eb;
    }
  </style>`;
}

/** A whole page of HTML for `sharePdf`. */
export function a4Document({ name, orientation = 'portrait', style, body }: Parts): PdfDocument {
  const fileName = fileNameOf(name);
  const whole = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${fileName}</title>
        ${sharedStyle(orientation)} ${style ?? null}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { fileName, html: whole.markup, page: { ...A4[orientation], margin: MARGIN } };
}
