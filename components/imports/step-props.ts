import type { ImportChoices, ImportDraft } from '@/db/import';
import type { Action } from '@/hooks/use-action';

/** What each step after a file has been read receives. */
export interface StepProps {
  draft: ImportDraft;
  /** Previews the same files with other choices. */
  reviseDraft: Action<[Partial<ImportChoices>]>;
  onChooseFiles: () => void;
}
