import { OWNERS, PROVIDER_TOKENS, STAFF, STAFF_PASSWORD } from '../logins';

const staffRows = Object.values(STAFF).map(
  ({ displayName, username }) =>
    `<tr><td>${displayName}<td><code>${username}</code> / <code>${STAFF_PASSWORD}</code>`,
);

export const CONTROLS_PAGE = /* html */ `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Tıkır dev controls</title>
<style>
  body { font: 16px system-ui; max-width: 44rem; margin: 2rem auto; padding: 0 1rem }
  td { padding: .2rem 1.5rem .2rem 0 }
  li { white-space: pre-wrap; margin-bottom: .6rem }
</style>
<h1>Tıkır dev controls</h1>
<h2>Test logins</h2>
<table>
  <tr><td>${OWNERS.get(PROVIDER_TOKENS.google)}, the café's owner<td>Continue with Google
  <tr><td>${OWNERS.get(PROVIDER_TOKENS.apple)}, a new owner<td>Continue with Apple
  ${staffRows.join('')}
</table>
<h2>Clock</h2>
<p id="now"></p>
<form>
  <label>Your local time <input type="datetime-local" name="time" required></label>
  <button>Set</button> <button type="reset">Back to real time</button>
</form>
<h2>Pushes</h2><ol id="pushes"></ol>
<h2>Telegram messages</h2><ol id="telegram"></ol>
<script type="module">
  const read = (path) => fetch(path).then((reply) => reply.json());
  const item = (textContent) => Object.assign(document.createElement('li'), { textContent });
  const fill = (id, texts) => document.getElementById(id).replaceChildren(...texts.map(item));

  async function refresh() {
    document.getElementById('now').textContent = new Date((await read('/dev/clock')).now);
    fill('pushes', (await read('/dev/pushes')).items.map((push) => push.title + '\\n' + push.body));
    fill('telegram', (await read('/dev/telegram/messages')).items.map((message) => message.text));
  }

  async function setClock(now) {
    const headers = { 'content-type': 'application/json' };
    await fetch('/dev/clock', { method: 'POST', headers, body: JSON.stringify({ now }) });
    await refresh();
  }

  const [form] = document.forms;
  form.onreset = () => setClock(new Date());
  form.onsubmit = (event) => {
    event.preventDefault();
    setClock(new Date(form.time.value));
  };
  refresh();
  setInterval(refresh, 3000);
</script>
</html>`;
