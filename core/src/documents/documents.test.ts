import { expect, test } from 'vitest';
import { a4Document } from './a4Document';
import { html } from './html';
import { table } from './table';

const body = html`<p>Hello</p>`;

test('text put into markup stays text', () => {
  expect(html`<b>${'<script>"süt" & ₺'}</b>`.markup).toBe(
    '<b>&lt;script&gt;&quot;süt&quot; &amp; ₺</b>',
  );
});

test('markup inside markup is escaped only once', () => {
  const items = ['a & b', 0, null].map((item) => html`<i>${item}</i>`);

  expect(html`<b>${items}</b>`.markup).toBe('<b><i>a &amp; b</i><i>0</i><i></i></b>');
});

test('a file name keeps Turkish letters, and drops what a path would misread', () => {
  const { fileName } = a4Document({
    name: ['Görev raporu', '../Kadıköy: #1?', '2027-03-08'],
    body,
  });

  expect(fileName).toBe('Görev-raporu-Kadıköy-1-2027-03-08');
});

test('the longest names still make a file name that a phone can store', () => {
  const name = ['Görev raporu', 'Ş'.repeat(80), 'Ğ'.repeat(80), '2027-03-08', '2027-03-14'];

  expect(Buffer.byteLength(`${a4Document({ name, body }).fileName}.pdf`)).toBeLessThan(256);
});

test('a landscape page is A4 on its side, for the phone and for the browser', () => {
  const document = a4Document({ name: ['Plan'], orientation: 'landscape', body });

  expect(document.page).toMatchObject({ width: 842, height: 595 });
  expect(document.html).toContain('size: A4 landscape');
});

test.each([
  [0, 0],
  [70, 1],
])('a table of %i rows writes its title %i times', (rowCount, titleCount) => {
  const rows = Array(rowCount).fill([{ text: 'All correct' }]);

  const { markup } = table({ title: 'Deniz', columns: [{ label: 'Note', width: 30 }], rows });

  expect([...markup.matchAll(/Deniz/g)]).toHaveLength(titleCount);
});
