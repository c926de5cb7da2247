import { sum } from 'es-toolkit';

// The GSM 03.38 default alphabet. A character of its extension table takes two units.
const GSM_CHARACTERS =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';
const GSM_EXTENSION_CHARACTERS = '\f^{}\\[~]|€';

const GSM_CAPACITY = { single: 160, concatenated: 153 };
const UNICODE_CAPACITY = { single: 70, concatenated: 67 };

export function needsUnicode(text: string): boolean {
  return [...text].some((character) => !(GSM_CHARACTERS + GSM_EXTENSION_CHARACTERS).includes(character));
}

export function countSmsSegments(text: string): number {
  const isUnicode = needsUnicode(text);
  const capacity = isUnicode ? UNICODE_CAPACITY : GSM_CAPACITY;
  const unitCount = isUnicode
    ? text.length
    : sum([...text].map((character) => (GSM_EXTENSION_CHARACTERS.includes(character) ? 2 : 1)));
  return unitCount <= capacity.single ? 1 : Math.ceil(unitCount / capacity.concatenated);
}
