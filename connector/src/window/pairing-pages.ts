import { html } from 'hono/html';

import type { Pairing } from '../state/pairings';
import type { SyncService } from '../sync/sync-service';
import { renderAction, renderFieldError, renderIntro, renderLink, renderRow, type Markup } from './elements';
import { getCompanyPagePath, renderPage } from './layout';

interface PairingForm {
  code?: string;
  server?: string;
  errorMessage?: string;
}

export function renderPairPage({ companies, dependencies }: SyncService, form: PairingForm = {}): Markup {
  const serverField = html`<label class="field">
    Server address
    <input name="server" type="url" value="${form.server}" placeholder="https://" required />
  </label>`;

  const content = html`${renderIntro({
      icon: 'phone',
      title: 'Pair with the app',
      subtitle: 'Ask the owner to open Connect accounting in Chukta, and type the code that it shows.',
    })}
    <form class="card stack" method="post" action="/pair">
      ${!dependencies.defaultServerUrl && serverField}
      <label class="field">
        Pairing code
        <input
          class="code"
          name="code"
          value="${form.code}"
          maxlength="12"
          autocomplete="off"
          spellcheck="false"
          autofocus
          required
        />
      </label>
      ${renderFieldError(form.errorMessage)}
      <button class="button solid">Pair</button>
    </form>
    <section class="card">
      ${renderRow({ icon: 'check', title: 'Your books stay as they are', subtitle: 'The connector only reads them.' })}
      ${renderRow({ icon: 'refresh', title: 'Pair once', subtitle: 'It then syncs by itself whenever it is running.' })}
    </section>`;
  return renderPage({ content, footer: companies.size > 0 ? renderLink({ label: 'Cancel', path: '/' }) : undefined });
}

export function renderUnpairPage(pairing: Pairing): Markup {
  const path = getCompanyPagePath(pairing);
  return renderPage({
    content: renderIntro({
      icon: 'phone',
      tone: 'danger',
      title: `Unpair ${pairing.companyName}?`,
      subtitle: 'The figures stay in the app, but no longer follow your books. Pairing again needs a new code.',
    }),
    footer: html`${renderLink({ label: 'Cancel', path })}
    ${renderAction({ label: 'Unpair', path: `${path}/unpair`, variant: 'danger' })}`,
  });
}
