/** Runs in the browser: keeps a status page current, and lets a form submit once. */
export const SCRIPT = `
const page = document.getElementById('page');
let shownHtml = page.innerHTML;

async function refreshPage() {
  const response = await fetch(location.href).catch(() => null);
  document.getElementById('stopped').hidden = response !== null;
  if (!response) return;
  if (response.redirected) return location.assign(response.url);

  const nextDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  const nextHtml = nextDocument.getElementById('page').innerHTML;
  // Replacing a button between press and release would lose the click.
  if (nextHtml === shownHtml || page.matches(':active')) return;
  const openIds = [...page.querySelectorAll('details[open]')].map(({ id }) => id);
  const focusedId = document.activeElement.id;
  page.innerHTML = shownHtml = nextHtml;
  for (const id of openIds) document.getElementById(id)?.setAttribute('open', '');
  document.getElementById(focusedId)?.focus({ preventScroll: true });
}

if (page.dataset.refreshes === 'true') setInterval(refreshPage, 1000);
addEventListener('submit', ({ submitter }) => submitter?.setAttribute('disabled', ''));
addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
`;
