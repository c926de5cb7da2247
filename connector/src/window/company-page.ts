import { html } from 'hono/html';

import { UnpairedError } from '../connector-error';
import type { Source } from '../state/pairings';
import { hashValue } from '../sync/hash';
import type { PairedCompany, SyncService } from '../sync/sync-service';
import type { Activity } from '../sync/sync-status';
import {
  describeProgress,
  describeTimeLeft,
  formatClockTime,
  getBadge,
  getErrorTitle,
  getVisibleProgress,
} from './describe-status';
import { renderAction, renderDisclosure, renderLink, renderNotice, renderRow, type Markup } from './elements';
import { getCompanyPagePath, renderPage } from './layout';

export function renderCompanyPage(company: PairedCompany, source: Source, service: SyncService): Markup {
  const { pairing, status } = company;
  const now = service.dependencies.getNow();
  const path = getCompanyPagePath(pairing);
  const activityRows = status.activities.map((activity) => renderActivity(activity, now));
  const emptyRow = renderRow({
    icon: 'refresh',
    tone: 'neutral',
    title: 'No changes yet',
    subtitle: 'What you save in your books will be listed here.',
  });

  const content = html`${renderCompanyTabs(company, service)}
    ${status.error && renderNotice(getBadge(company, now).tone, getErrorTitle(status.error), status.error.message)}
    <section class="card stack">${renderSyncState(company, now)}</section>
    <section class="card">
      ${renderSource(source, renderLink({ label: 'Change', path: `${path}/source` }))}
      ${renderRow({
        icon: 'phone',
        title: `Paired with ${pairing.companyName}`,
        subtitle: `As ${service.dependencies.deviceName}`,
        trailing: renderLink({ label: 'Unpair', path: `${path}/unpair` }),
      })}
    </section>
    <h2>Recent activity</h2>
    <section class="card">${activityRows.length > 0 ? activityRows : emptyRow}</section>
    ${renderLink({ label: 'Add another company', path: '/pair', variant: 'plain', icon: 'plus' })}`;
  return renderPage({ content, footer: renderFooter(company), badge: getBadge(company, now), refreshes: true });
}

/** Each tab names its company's state, so that a problem in another company is seen. */
export function renderCompanyTabs(selected: PairedCompany, { companies, dependencies }: SyncService): Markup {
  const tabs = [...companies.values()].map((company) => {
    const { label, tone } = getBadge(company, dependencies.getNow());
    return renderLink({
      label: `${company.pairing.companyName} · ${label}`,
      path: getCompanyPagePath(company.pairing),
      variant: company === selected ? 'solid' : tone,
    });
  });
  return html`${tabs.length > 1 && html`<nav aria-label="Companies">${tabs}</nav>`}`;
}

function renderSyncState(company: PairedCompany, now: Date): Markup {
  const { isFirstSync, lastSyncTime } = company.status;
  const progress = getVisibleProgress(company, now);
  if (progress) {
    return html`${renderHeading(isFirstSync ? 'First sync' : 'Syncing', describeTimeLeft(progress, now))}
      <progress aria-label="Sync progress" value="${progress.doneCount}" max="${progress.totalCount}"></progress>
      <small>${describeProgress(progress)}</small>`;
  }
  const [title, message] = describeIdleState(company);
  return html`${renderHeading(title, lastSyncTime ? `Last sync ${formatClockTime(lastSyncTime, now)}` : '')}
    <small>${message}</small>`;
}

function describeIdleState({ pairing, status }: PairedCompany): [title: string, message: string] {
  if (pairing.isPaused) return ['Paused', 'The app shows your earlier figures until you resume.'];
  if (status.error instanceof UnpairedError) return ['Not syncing', 'Pair again to bring the app up to date.'];
  if (status.error) return ['Waiting', 'The connector keeps trying, and catches up by itself.'];
  if (pairing.source?.kind === 'Directory')
    return ['Watching for files', 'Each new or changed export is sent once it is fully saved.'];
  if (!status.lastSyncTime) return ['Checking your books', 'You can go on working in Tally.'];
  return ['Up to date', 'What you save in Tally reaches the app within seconds. You can close this tab.'];
}

function renderHeading(title: string, caption: string): Markup {
  return html`<div class="split">
    <h2>${title}</h2>
    <small>${caption}</small>
  </div>`;
}

function renderSource(source: Source, trailing: Markup): Markup {
  if (source.kind === 'Directory')
    return renderRow({ icon: 'folder', title: 'Folder of exports', subtitle: source.path, trailing });
  const subtitle = `${source.name} · port ${source.port}`;
  return renderRow({ icon: 'database', title: 'Tally on this computer', subtitle, trailing });
}

function renderActivity({ title, time, details }: Activity, now: Date): Markup {
  const subtitle = formatClockTime(time, now);
  if (details.length === 0) return renderRow({ icon: 'check', title, subtitle });
  return renderDisclosure(
    { id: hashValue([title, time]), icon: 'alert', tone: 'warning', title, subtitle: `${subtitle} · See which` },
    html`<ul>
      ${details.map((detail) => html`<li>${detail}</li>`)}
    </ul>`,
  );
}

function renderFooter({ pairing, status }: PairedCompany): Markup {
  const path = getCompanyPagePath(pairing);
  if (status.error instanceof UnpairedError)
    return renderLink({ label: 'Pair again', path: '/pair', variant: 'solid' });
  if (pairing.isPaused)
    return renderAction({ label: 'Resume', path: `${path}/resume`, variant: 'solid', icon: 'play' });
  return html`${renderAction({ label: 'Pause', path: `${path}/pause`, icon: 'pause' })}
  ${renderAction({ label: 'Sync now', path: `${path}/sync`, variant: 'solid', icon: 'refresh' })}`;
}
