import type { PdfDocument } from '@tikir/core/documents/a4Document';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Makes the PDF, and opens the share sheet with it. */
export async function sharePdf({ fileName, html, page }: PdfDocument): Promise<void> {
  const { width, height, margin } = page;
  // iOS takes its margins from here, and Android from the document's `@page` rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Without `textZoom`, Android scales the text by the phone's font size.
  const printed = await printToFileAsync({ html, width, height, margins, textZoom: 100 });

  const named = new File(Paths.cache, `${fileName}.pdf`);
  await new File(printed.uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
