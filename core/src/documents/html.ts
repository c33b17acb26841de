import escapeHtml from 'escape-html';

/** Markup that is safe to put in a page. Make it with the `html` tag. */
export interface Html {
  readonly markup: string;
}

export type Content = Html | string | number | null | readonly Content[];

function markupOf(content: Content): string {
  if (content === null) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'markup' in content ? content.markup : content.map(markupOf).join('');
}

/** A template tag that escapes every value but other `html`. Lists are joined, and null is empty. */
export function html(template: TemplateStringsArray, ...values: Content[]): Html {
  return { markup: template.map((part, index) => part + markupOf(values[index] ?? null)).join('') };
}
