import { html } from 'hono/html';

/** Markup from the `html` tag, which escapes every value that is not itself markup. */
export type Markup = ReturnType<typeof html>;
export type Tone = 'primary' | 'info' | 'warning' | 'danger' | 'neutral';

/** Outlines for a 24 × 24 view box. */
const ICON_PATHS = {
  alert: 'M12 3 2 20h20ZM12 10v4M12 17v.01',
  check: 'm4 12 5 5L20 6',
  chevron: 'm9 6 6 6-6 6',
  database: 'M4 5a8 3 0 0 0 16 0A8 3 0 0 0 4 5v14a8 3 0 0 0 16 0V5M4 12a8 3 0 0 0 16 0',
  folder: 'M3 5h6l2 3h10v11H3Z',
  pause: 'M7 5h3v14H7ZM14 5h3v14h-3Z',
  phone: 'M8 2h8a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2ZM12 18v.01',
  play: 'M7 4v16l13-8Z',
  plus: 'M12 5v14M5 12h14',
  refresh: 'M4 9a8.5 8.5 0 0 1 16 0M21 4v5h-5M20 15a8.5 8.5 0 0 1-16 0M3 20v-5h5',
};
type IconName = keyof typeof ICON_PATHS;

interface ButtonOptions {
  label: string;
  path: string;
  variant?: Tone | 'solid' | 'plain';
  icon?: IconName;
}

interface RowOptions {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  trailing?: Markup;
}

function renderIcon(name: IconName): Markup {
  return html`<svg aria-hidden="true" width="20" height="20" viewBox="0 0 24 24">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}

export function renderLink({ label, path, variant = 'primary', icon }: ButtonOptions): Markup {
  return html`<a id="${path}" class="button ${variant}" href="${path}">${icon && renderIcon(icon)}${label}</a>`;
}

/** A button that posts to `path`. */
export function renderAction({ label, path, variant = 'primary', icon }: ButtonOptions): Markup {
  return html`<form method="post" action="${path}">
    <button id="${path}" class="button ${variant}">${icon && renderIcon(icon)}${label}</button>
  </form>`;
}

export function renderRowContent({ icon, tone = 'primary', title, subtitle, trailing }: RowOptions): Markup {
  return html`<span class="tile ${tone}">${renderIcon(icon)}</span>
    <span class="text"><strong>${title}</strong><small>${subtitle}</small></span>
    ${trailing}`;
}

export function renderRow(options: RowOptions): Markup {
  return html`<div class="row">${renderRowContent(options)}</div>`;
}

/** A row that opens to show `content`. */
export function renderDisclosure(options: RowOptions & { id: string; isOpen?: boolean }, content: Markup): Markup {
  return html`<details id="${options.id}" ${options.isOpen && 'open'}>
    <summary id="${options.id}-summary" class="row">
      ${renderRowContent({ ...options, trailing: renderIcon('chevron') })}
    </summary>
    ${content}
  </details>`;
}

export function renderIntro({ icon, tone = 'primary', title, subtitle }: RowOptions): Markup {
  return html`<div class="stack intro">
    <span class="tile ${tone}">${renderIcon(icon)}</span>
    <h2>${title}</h2>
    <p>${subtitle}</p>
  </div>`;
}

export function renderNotice(tone: Tone, title: string, message: string): Markup {
  return html`<div class="row notice ${tone}" role="alert">
    ${renderIcon('alert')}
    <span class="text"><strong>${title}</strong><small>${message}</small></span>
  </div>`;
}

export function renderFieldError(message: string | undefined): Markup {
  return html`${message && html`<small class="error" role="alert">${message}</small>`}`;
}
