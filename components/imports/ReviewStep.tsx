import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useImportRun } from '@/db/import';

import { ImportNotices, ImportTotals } from './ImportSummary';
import { OmittedRows } from './OmittedRows';
import { DoneStep, ImportingStep } from './ProgressSteps';
import type { StepProps } from './step-props';
import { UnlistedBills } from './UnlistedBills';

export function ReviewStep({
  draft,
  reviseDraft,
  onChooseFiles,
  onEditColumns,
}: StepProps & { onEditColumns: () => void }): ReactNode {
  const { t } = useTranslation();
  const { run, doneFraction, isDone } = useImportRun(draft);
  const { preview } = draft;
  const { layout, effects } = preview;
  if (isDone) return <DoneStep preview={preview} onChooseFiles={onChooseFiles} />;
  if (run.isRunning) return <ImportingStep doneFraction={doneFraction} />;

  // Confirming an unchanged file still records that the figures are current, which keeps follow-ups going.
  const canConfirm = effects.editCount + effects.invoices.count + effects.payments.count > 0;
  return (
    <Screen
      title={t('imports.reviewTitle')}
      footer={
        <>
          <ErrorText message={run.errorMessage} />
          {canConfirm && (
            <Button
              label={t(effects.editCount > 0 ? 'imports.confirm' : 'imports.confirmCurrent')}
              onPress={run.start}
              isLoading={reviseDraft.isRunning}
            />
          )}
          <Button
            variant={canConfirm ? 'plain' : 'solid'}
            label={t('imports.chooseAnother')}
            onPress={onChooseFiles}
            isDisabled={reviseDraft.isRunning}
          />
        </>
      }
    >
      <ScrollBody>
        <RowCard>
          <ListRow
            title={draft.files.map(({ name }) => name).join(', ')}
            subtitle={layout ? t(`imports.kinds.${layout.mapping.kind}`) : t('imports.tallyFiles')}
            trailing={
              layout && (
                <Button isCompact variant="soft" icon="columns" label={t('imports.columns')} onPress={onEditColumns} />
              )
            }
          />
        </RowCard>
        <ImportTotals preview={preview} />
        <ImportNotices preview={preview} />
        <UnlistedBills
          effects={effects}
          shouldSettle={draft.choices.shouldSettleUnlisted}
          onChange={(shouldSettleUnlisted) => reviseDraft.start({ shouldSettleUnlisted })}
        />
        <OmittedRows preview={preview} />
      </ScrollBody>
    </Screen>
  );
}
