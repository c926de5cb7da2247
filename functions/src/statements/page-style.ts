import { DARK_COLORS, HERO_GRADIENT, LIGHT_COLORS, type Colors } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';

function declareColors(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

export const PAGE_STYLE = `
:root { color-scheme: light dark; ${declareColors(LIGHT_COLORS)} }
@media screen and (prefers-color-scheme: dark) { :root { ${declareColors(DARK_COLORS)} } }
* { box-sizing: border-box; min-width: 0; margin: 0; }
body {
  max-width: 600px; margin: auto; padding: ${SPACING.xl}px ${SPACING.lg}px;
  background: var(--background); color: var(--text);
  font: 0.9375rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
body, main { display: grid; gap: ${SPACING.lg}px; }
section, form { display: grid; gap: ${SPACING.sm}px; }
h1 { font-size: 1.25rem; line-height: 1.3; letter-spacing: -0.3px; }
h2 { font-size: 1rem; font-weight: 600; }
strong, label { font-weight: 600; }
small { display: block; font-size: 0.8125rem; font-weight: 400; color: var(--textSecondary); }
footer { text-align: center; }
.textSecondary, dt { color: var(--textSecondary); }
.danger { color: var(--danger); }
.warning { color: var(--warning); }

.hero {
  gap: ${SPACING.xs}px; padding: 20px ${SPACING.lg}px; border-radius: 16px;
  background: linear-gradient(135deg, ${HERO_GRADIENT.join(', ')}); color: var(--onHero);
}
.hero strong { font-size: clamp(1.5rem, 8vw, 2rem); font-weight: 700; line-height: 1.2; letter-spacing: -0.6px; }
.card {
  padding: ${SPACING.lg}px; border: 1px solid var(--border); border-radius: ${RADIUS.card}px;
  background: var(--surface);
}
.message { margin-top: 20vh; padding: ${SPACING.xxl}px ${SPACING.xl}px; text-align: center; }
.notice {
  padding: ${SPACING.md}px ${SPACING.lg}px; border-radius: ${RADIUS.card}px;
  background: var(--primarySoft); color: var(--primary); font-weight: 500;
}
.notice.info { background: var(--infoSoft); color: var(--info); }
.notice.danger { background: var(--dangerSoft); color: var(--danger); }

.rows { padding: 0; list-style: none; }
.rows > * { padding: ${SPACING.md}px ${SPACING.lg}px; }
.rows > * + * { border-top: 1px solid var(--border); }
.pair { display: flex; flex-wrap: wrap; column-gap: ${SPACING.md}px; }
.pair > :last-child { margin-left: auto; text-align: right; }
dd { font-weight: 600; }
.amounts dd, .amounts strong:last-child { font-variant-numeric: tabular-nums; }
.hero strong, .amounts dd { white-space: pre-line; }
.copyable dd { -webkit-user-select: all; user-select: all; }

.rows > .collapsed { padding: 0; }
.collapsed li { border-top: 1px solid var(--border); }
summary { padding: ${SPACING.lg}px; color: var(--primary); font-weight: 600; cursor: pointer; }

input, textarea, button {
  width: 100%; min-height: 50px; padding: ${SPACING.md}px; border-radius: ${RADIUS.card}px;
  font: inherit; font-size: 1rem; appearance: none;
}
input, textarea { border: 1px solid var(--inputBorder); background: var(--surface); color: inherit; resize: vertical; }
[aria-invalid='true'] { border-color: var(--danger); }
button {
  margin-top: ${SPACING.xs}px; border: 0; background: var(--primary); color: var(--onPrimary);
  font-weight: 600; cursor: pointer;
}
button.soft { background: var(--primarySoft); color: var(--primary); }
button:active, summary:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

@media print {
  .reply { display: none; }
  ::details-content { content-visibility: visible; }
  .hero { padding: 0; background: none; color: inherit; }
}
`;
