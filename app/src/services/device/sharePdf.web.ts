import type { PdfDocument } from '@tikir/core/documents/a4Document';

const FRAME_ID = 'printed-document';

/** The frame stays until the next one, because some browsers read it after `print` returns. */
function loadInFrame({ fileName, html }: PdfDocument): Promise<HTMLIFrameElement> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = fileName;
  frame.srcdoc = html;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });
}

/** Opens the browser's print window, which offers to save a PDF. */
export async function sharePdf(pdf: PdfDocument): Promise<void> {
  const frame = await loadInFrame(pdf);
  // Chrome names the file after the outer page's title, not the frame's.
  const { title } = document;
  document.title = pdf.fileName;
  frame.contentWindow?.print();
  document.title = title;
}
