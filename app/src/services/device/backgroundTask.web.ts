/** A closed page does no work. It has no alerts to keep fresh, and sends its queue when opened. */
export function runInBackground(): void {}
