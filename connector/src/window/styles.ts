import { kebabCase } from 'es-toolkit';

import { CHART_COLOR, DARK_COLORS, LIGHT_COLORS, type Colors } from '../../../constants/colors';

function declareColors(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${kebabCase(name)}: ${value};`)
    .join(' ');
}

export const STYLESHEET = `
@font-face { font-family: Inter; font-weight: 400; src: url(/fonts/regular); }
@font-face { font-family: Inter; font-weight: 600; src: url(/fonts/semibold); }
:root { color-scheme: light dark; ${declareColors(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(DARK_COLORS)} } }

* { box-sizing: border-box; margin: 0; }
html { scroll-padding-bottom: 160px; }
body { background: var(--surface-muted); color: var(--text); font: 15px/20px Inter, system-ui, sans-serif; }
h1 { font-size: 20px; line-height: 26px; }
h2 { font-size: 16px; line-height: 22px; }
h1, h2, strong { font-weight: 600; }
strong, small { display: block; }
small { color: var(--text-secondary); font-size: 13px; line-height: 18px; }
svg { flex: none; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
:focus-visible { outline: 2px solid var(--info); outline-offset: -2px; }
[hidden] { display: none !important; }

#page { display: flex; flex-direction: column; max-width: 560px; min-height: 100dvh; margin: auto; }
#page { background: var(--background); outline: 1px solid var(--border); overflow-wrap: anywhere; }
#stopped { position: sticky; top: 0; z-index: 1; padding: 12px 16px; text-align: center; }
header, footer { display: flex; align-items: center; gap: 12px; padding: 16px; background: var(--surface); }
header { border-bottom: 1px solid var(--border); }
footer { position: sticky; bottom: 0; gap: 8px; border-top: 1px solid var(--border); }
header h1, footer > *, .text { flex: 1; min-width: 0; }
main, form, .stack { display: flex; flex-direction: column; gap: 12px; }
main { flex: 1; padding: 16px; }
main > h2 { margin-top: 4px; }
nav { display: flex; flex-wrap: wrap; gap: 8px; }

.primary { background: var(--primary-soft); color: var(--primary); }
.solid { background: var(--primary); color: var(--on-primary); }
.info { background: var(--info-soft); color: var(--info); }
.warning { background: var(--warning-soft); color: var(--warning); }
.danger { background: var(--danger-soft); color: var(--danger); }
.neutral { background: var(--surface-muted); color: var(--text-secondary); }
.plain { color: var(--primary); }

.card { border: 1px solid var(--border); border-radius: 12px; background: var(--surface); }
.card.stack { padding: 16px; }
.card:not(.stack) > * + * { border-top: 1px solid var(--border); }
.row { display: flex; align-items: center; gap: 12px; padding: 12px 16px; }
.row small { margin-top: 2px; }
.split { display: flex; align-items: end; justify-content: space-between; gap: 12px; }
.tile { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 8px; }
.badge { flex: none; padding: 4px 10px; border-radius: 12px; font-size: 12px; line-height: 16px; font-weight: 600; }
.notice { align-items: start; border-radius: 12px; }
.notice small { color: inherit; }
.intro { align-items: center; padding: 24px 16px 12px; text-align: center; }
.intro h2 { font-size: 20px; line-height: 26px; }
.intro p { color: var(--text-secondary); }
.intro .tile { width: 64px; height: 64px; border-radius: 20px; }
.intro svg { width: 28px; height: 28px; }

.button { display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 48px; }
.button { max-width: 100%; padding: 8px 14px; border: 0; border-radius: 12px; font: inherit; font-weight: 600; }
.button { text-decoration: none; }
.row .button, nav .button { flex: none; min-height: 44px; font-size: 13px; }
.button:hover { opacity: 0.9; }
.button:active, .button:disabled { opacity: 0.6; }
.button, summary, label.row { cursor: pointer; }

.field { display: grid; flex: 1; gap: 6px; font-size: 13px; font-weight: 600; }
.field > * { width: 100%; height: 48px; padding: 0 12px; border: 1px solid var(--input-border); border-radius: 12px; }
.field > * { background: var(--surface); color: inherit; font: 15px Inter, system-ui, sans-serif; }
.field .code { height: 64px; font-size: 28px; font-weight: 600; letter-spacing: 4px; text-align: center; }
.field .code { text-transform: uppercase; }
[type='radio'] { flex: none; width: 20px; height: 20px; accent-color: var(--primary); outline-offset: 2px; }
.error { color: var(--danger); }

progress { appearance: none; width: 100%; height: 8px; overflow: hidden; border: 0; border-radius: 4px; }
progress, ::-webkit-progress-bar { background: var(--surface-muted); }
::-webkit-progress-value { border-radius: 4px; background: ${CHART_COLOR}; }
::-moz-progress-bar { border-radius: 4px; background: ${CHART_COLOR}; }
summary > svg { color: var(--text-secondary); }
[open] > summary > svg { rotate: 90deg; }
details > ul { padding: 0 16px 12px 68px; list-style: none; font-size: 13px; line-height: 22px; }
details > form { padding: 4px 16px 16px; }

@media (max-width: 360px) {
  h1 { font-size: 16px; }
  .row .tile { display: none; }
  details > ul { padding-left: 16px; }
}
`;
