import { useEffect } from 'react';

// A swipe or a tap outside closes a sheet without a question, so its typed text is kept here until the app closes.
const drafts = new Map<string, string>();

export function getDraft(key: string): string {
  return drafts.get(key) ?? '';
}

export function deleteDraft(key: string): void {
  drafts.delete(key);
}

/** Stores each new value of `text` as the draft `key`. */
export function useDraftSaving(key: string, text: string): void {
  useEffect(() => {
    drafts.set(key, text);
  }, [key, text]);
}
