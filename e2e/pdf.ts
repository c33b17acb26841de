import type { BrowserContext, Page } from '@playwright/test';
import { extractText } from 'unpdf';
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

/** Saves the HTML as a PDF under `test-results/pdfs`, and reads each page's text back. */
export async function pdfOf(context: BrowserContext, html: string, name: string) {
  const sheet = await context.newPage();
  await sheet.setContent(html);
  const pdf = await sheet.pdf({ path: `test-results/pdfs/${name}.pdf`, preferCSSPageSize: true });
  await sheet.close();
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((words) => words.replace(/\s+/g, ' '));
}

/** The same for what a button prints. */
export async function printPdf(page: Page, buttonName: string, name: string) {
  return pdfOf(page.context(), await printedBy(page, buttonName), name);
}
