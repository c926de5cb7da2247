import type { UploadedFile } from '@chukta/core';
import { useState, type ReactNode } from 'react';

import { useImportPreviewer, type ImportChoices, type ImportDraft } from '@/db/import';
import { useAction } from '@/hooks/use-action';
import { pickImportFiles } from '@/services/pick-files';

import { ColumnsStep } from './ColumnsStep';
import { QuestionStep } from './QuestionStep';
import { ReadFailedStep, ReadingStep } from './ReadingSteps';
import { ReviewStep } from './ReviewStep';
import { StartStep } from './StartStep';

const INITIAL_CHOICES: ImportChoices = { mapping: {}, shouldSettleUnlisted: true };

export function ImportFlow(): ReactNode {
  const previewFiles = useImportPreviewer();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [isEditingColumns, setIsEditingColumns] = useState(false);

  const readFiles = useAction(async (files: UploadedFile[]) => {
    setDraft(null);
    setIsEditingColumns(false);
    setDraft(await previewFiles(files, INITIAL_CHOICES));
  }, 'inline');
  const chooseFiles = useAction(async () => {
    const files = await pickImportFiles();
    if (files) readFiles.start(files);
  });
  const reviseDraft = useAction(async (choices: Partial<ImportChoices>) => {
    if (draft) setDraft(await previewFiles(draft.files, { ...draft.choices, ...choices }));
    if (choices.mapping?.columns) setIsEditingColumns(false);
  });

  if (readFiles.isRunning) return <ReadingStep />;
  if (readFiles.errorMessage)
    return <ReadFailedStep message={readFiles.errorMessage} onChooseFiles={chooseFiles.start} />;
  if (!draft) return <StartStep onChooseFiles={chooseFiles.start} />;

  const { layout } = draft.preview;
  const stepProps = { draft, reviseDraft, onChooseFiles: chooseFiles.start };
  if (layout && (isEditingColumns || layout.question?.topic === 'column')) {
    return (
      <ColumnsStep
        key={layout.mapping.kind}
        {...stepProps}
        layout={layout}
        onCancel={() => setIsEditingColumns(false)}
      />
    );
  }
  if (layout?.question && layout.question.topic !== 'column')
    return <QuestionStep {...stepProps} question={layout.question} />;
  return <ReviewStep {...stepProps} onEditColumns={() => setIsEditingColumns(true)} />;
}
