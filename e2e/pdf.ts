import { fileURLToPath } from 'node:url';
import type { BrowserContext, Page } from '@playwright/test';
import { button, expect } from './fixtures';

/** Presses the button, and gives the HTML that the browser was asked to print. */
async function printedBy(page: Page, buttonName: string) {
  const printed = await page.evaluateHandle(() => {
    const seen = { html: '' };
    const watchFrame = ({ target }) =>
      target.contentWindow?.addEventListener('beforeprint', () => (seen.html = target.srcdoc));
    document.addEventListener('load', watchFrame, { capture: true });
    return seen;
  });
  await button(page, buttonName).click();
  const readHtml = () => printed.evaluate(({ html }) => html);
  await expect.poll(readHtml).not.toBe('');
  return readHtml();
}

/** Each page's text. unpdf runs inside Chromium, because it needs a newer Node than 20. */
async function readPages(sheet: Page, pdf: Buffer): Promise<string[]> {
  const serve = (address: string, file: string) =>
    sheet.route(address, (route) => route.fulfill({ path: fileURLToPath(file) }));
  await serve('/unpdf', import.meta.resolve('unpdf'));
  await serve('/unpdf/pdfjs', import.meta.resolve('unpdf/pdfjs'));
  await sheet.goto('/health');
  return sheet.evaluate(
    async (bytes) => {
      const { definePDFJSModule, extractText } = await import(`${origin}/unpdf`);
      await definePDFJSModule(() => import(`${origin}/unpdf/pdfjs`));
      const { text } = await extractText(new Uint8Array(bytes));
      return text.map((words) => words.replace(/\s+/g, ' '));
    },
    [...pdf],
  );
}

/** Saves the HTML as a PDF under `test-results/pdfs`, and reads each page's text back. */
export async function pdfOf(context: BrowserContext, html: string, name: string) {
  const sheet = await context.newPage();
  await sheet.setContent(html);
  const pdf = await sheet.pdf({ path: `test-results/pdfs/${name}.pdf`, preferCSSPageSize: true });
  const pages = await readPages(sheet, pdf);
  await sheet.close();
  return pages;
}

/** The same for what a button prints. */
export async function printPdf(page: Page, buttonName: string, name: string) {
  return pdfOf(page.context(), await printedBy(page, buttonName), name);
}
