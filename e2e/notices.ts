import type { Page } from '@playwright/test';

/** Returns a function that reads the notices shown since, as one may come and go between two looks. */
export async function watchNotices(page: Page) {
  const seen = await page.evaluateHandle(() => {
    const texts = new Set();
    const note = () => texts.add(document.querySelector('[role=status]')?.textContent);
    new MutationObserver(note).observe(document, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return texts;
  });
  return () => seen.evaluate((texts) => [...texts].join());
}
