import { ESLint } from 'eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint();

it.each([
  ['new Intl.RelativeTimeFormat();', 'no-restricted-syntax'],
  ['new Intl.ListFormat();', 'no-restricted-syntax'],
  ['new Intl.NumberFormat("en", { notation: "compact" });', 'no-restricted-syntax'],
  ['new Intl.NumberFormat().formatToParts(1);', 'no-restricted-syntax'],
  ['import "@/dev/seed";', '@typescript-eslint/no-restricted-imports'],
])('refuses %s in the app', async (code, ruleId) => {
  const [result] = await eslint.lintText(code, { filePath: 'components/example.js' });

  expect(result?.messages).toMatchObject([{ ruleId }]);
});
