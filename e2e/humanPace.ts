/**
 * Runs in the page. Playwright clicks faster than anyone reads, so the app would take two clicks on
 * one spot for a double tap. This stamps clicks a second apart, but for a real double click.
 */
export function clickAtHumanPace() {
  let clicks = 0;
  const stamp = (event) => {
    if (event.type === 'mousedown' && event.detail === 1) clicks += 1;
    Object.defineProperty(event, 'timeStamp', { value: clicks * 1000 });
  };
  for (const type of ['mousedown', 'mouseup']) addEventListener(type, stamp, { capture: true });
}
