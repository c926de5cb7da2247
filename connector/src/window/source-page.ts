import { formatCalendarDate } from '@chukta/core';
import type { TallyCompany } from '@chukta/importers';
import { compact } from 'es-toolkit';
import { html } from 'hono/html';

import { SourceError } from '../connector-error';
import type { DirectorySource, Source } from '../state/pairings';
import type { PairedCompany, SyncService } from '../sync/sync-service';
import { renderCompanyTabs } from './company-page';
import { getErrorTitle } from './describe-status';
import {
  renderDisclosure,
  renderFieldError,
  renderIntro,
  renderLink,
  renderNotice,
  renderRowContent,
  type Markup,
} from './elements';
import { getCompanyPagePath, renderPage } from './layout';

const DATE_ORDER_LABELS = { '': 'Automatic', DayFirst: '31/01/2027', MonthFirst: '01/31/2027' };
const DECIMAL_MARK_LABELS = { '': 'Automatic', Point: '1,250.50', Comma: '1.250,50' };

interface SourceForm {
  port?: number;
  directory?: DirectorySource;
  /** Why `directory` was refused. */
  errorMessage?: string;
}

/** After a year-end split two companies share a GUID. */
export function getCompanyKey({ guid, number }: Pick<TallyCompany, 'guid' | 'number'>): string {
  return `${guid}/${number}`;
}

export async function renderSourcePage(
  company: PairedCompany,
  service: SyncService,
  form: SourceForm,
): Promise<Awaited<Markup>> {
  const { source, companyName } = company.pairing;
  const path = getCompanyPagePath(company.pairing);
  const port = form.port ?? (source?.kind === 'Tally' ? source.port : service.dependencies.defaultTallyPort);
  const directory = form.directory ?? (source?.kind === 'Directory' ? source : undefined);
  const subtitle = source
    ? `A new year of the same company keeps your history. Other books replace all that ${companyName} has from here.`
    : `Paired. Which books belong to ${companyName}?`;

  const content = html`${renderCompanyTabs(company, service)}
    ${renderIntro({ icon: 'database', title: 'Choose your books', subtitle })}
    <form method="post" action="${path}/source/tally">
      <input type="hidden" name="port" value="${port}" />
      ${await renderTallyCompanies(service, port, source)}
    </form>
    <form class="card stack" action="${path}/source">
      <div class="split">
        <label class="field"
          >Tally’s port <input name="port" type="number" min="1" max="65535" value="${port}" required
        /></label>
        <button class="button primary">Look again</button>
      </div>
    </form>
    <section class="card">
      ${renderDisclosure(
        {
          id: 'directory',
          isOpen: directory !== undefined,
          icon: 'folder',
          tone: 'info',
          title: 'Use other software?',
          subtitle: 'Watch a folder of CSV, Excel or XML exports',
        },
        renderDirectoryForm(`${path}/source/directory`, { ...form, directory }),
      )}
    </section>`;
  const footer = renderLink(source ? { label: 'Cancel', path } : { label: 'Unpair', path: `${path}/unpair` });
  return renderPage({ content, footer });
}

async function renderTallyCompanies(
  service: SyncService,
  port: number,
  source: Source | undefined,
): Promise<Awaited<Markup>> {
  try {
    const companies = await service.getTallyClient(port).listCompanies();
    if (companies.length === 0) {
      return renderNotice('warning', 'Company not open', 'Open your company in Tally, then press Look again.');
    }
    const selectedKey = source?.kind === 'Tally' ? getCompanyKey(source) : null;
    const options = companies.map((company) =>
      renderCompanyOption(company, source ? getCompanyKey(company) === selectedKey : companies.length === 1),
    );
    return html`<div class="card" role="radiogroup" aria-label="Companies open in Tally">${options}</div>
      <button class="button solid">Start syncing</button>`;
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    return renderNotice('warning', getErrorTitle(error), error.message);
  }
}

function renderCompanyOption(company: TallyCompany, isSelected: boolean): Markup {
  const { name, number, booksFrom } = company;
  const subtitle = compact([booksFrom && `Books from ${formatCalendarDate(booksFrom)}`, number]).join(' · ');
  const trailing = html`<input
    type="radio"
    name="companyKey"
    value="${getCompanyKey(company)}"
    required
    ${isSelected && 'checked'}
  />`;
  return html`<label class="row">${renderRowContent({ icon: 'database', title: name, subtitle, trailing })}</label>`;
}

function renderDirectoryForm(action: string, { directory, errorMessage }: SourceForm): Markup {
  return html`<form method="post" action="${action}">
    <label class="field"
      >Folder <input name="path" value="${directory?.path}" spellcheck="false" required ${errorMessage && 'autofocus'}
    /></label>
    ${renderFieldError(errorMessage)}
    <small>Open the folder that your software exports to, copy its address and paste it here.</small>
    <div class="split">
      <label class="field">Dates ${renderSelect('dateOrder', DATE_ORDER_LABELS, directory?.dateOrder)}</label>
      <label class="field">Amounts ${renderSelect('decimalMark', DECIMAL_MARK_LABELS, directory?.decimalMark)}</label>
    </div>
    <button class="button solid">Watch this folder</button>
  </form>`;
}

function renderSelect(name: string, labels: Record<string, string>, selectedValue = ''): Markup {
  const options = Object.entries(labels).map(
    ([value, label]) => html`<option value="${value}" ${value === selectedValue && 'selected'}>${label}</option>`,
  );
  return html`<select name="${name}">
    ${options}
  </select>`;
}
