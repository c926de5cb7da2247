import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  FIELDS_BY_SHEET_KIND,
  SHEET_KINDS,
  type SheetField,
  type SheetLayout,
  type SheetQuestion,
} from '@chukta/core';
import { pickBy } from 'es-toolkit';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SelectField } from '@/components/ui/SelectField';

import type { StepProps } from './step-props';

const NO_COLUMN = -1;

interface ColumnsStepProps extends StepProps {
  layout: SheetLayout;
  onCancel: () => void;
}

export function ColumnsStep({ layout, reviseDraft, onChooseFiles, onCancel }: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(layout.mapping);
  const missingField = layout.question?.topic === 'column' ? layout.question.field : null;
  usePreventRemove(missingField === null, onCancel);

  const columnOptions = [
    { value: NO_COLUMN, label: t('imports.noColumn') },
    ...layout.columns.map(({ header }, index) => ({
      value: index,
      label: t('imports.columnOption', { position: index + 1, header: header || t('imports.untitledColumn') }),
    })),
  ];

  /** A column gives one field, so it leaves the field that had it. */
  function assignColumn(field: SheetField, columnIndex: number): void {
    const columns = pickBy(mapping.columns, (index, otherField) => index !== columnIndex && otherField !== field);
    setMapping({ ...mapping, columns: columnIndex === NO_COLUMN ? columns : { ...columns, [field]: columnIndex } });
  }

  return (
    <Screen
      title={t('imports.columns')}
      footer={
        <>
          <Button
            label={t('common.continue')}
            onPress={() => reviseDraft.start({ mapping })}
            isLoading={reviseDraft.isRunning}
          />
          {missingField !== null && (
            <Button
              variant="plain"
              label={t('imports.chooseAnother')}
              onPress={onChooseFiles}
              isDisabled={reviseDraft.isRunning}
            />
          )}
        </>
      }
    >
      <ColumnsNotice question={layout.question} />
      <ScrollBody>
        <SelectField
          label={t('imports.kindLabel')}
          options={SHEET_KINDS.map((kind) => ({ value: kind, label: t(`imports.kinds.${kind}`) }))}
          value={mapping.kind}
          onChange={(kind) =>
            kind !== mapping.kind && reviseDraft.start({ mapping: { kind, dateOrder: mapping.dateOrder } })
          }
        />
        {mapping.dateOrder && (
          <SelectField
            label={t('imports.dateOrder.label')}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`imports.dateOrder.${value}`) }))}
            value={mapping.dateOrder}
            onChange={(dateOrder) => setMapping({ ...mapping, dateOrder })}
          />
        )}
        {mapping.decimalMark && (
          <SelectField
            label={t('imports.decimalMark.label')}
            options={DECIMAL_MARKS.map((value) => ({ value, label: t(`imports.decimalMark.${value}`) }))}
            value={mapping.decimalMark}
            onChange={(decimalMark) => setMapping({ ...mapping, decimalMark })}
          />
        )}
        {FIELDS_BY_SHEET_KIND[mapping.kind].map((field) => {
          const columnIndex = mapping.columns[field] ?? NO_COLUMN;
          const example = layout.columns[columnIndex]?.example;
          return (
            <SelectField
              key={field}
              label={t(`imports.fields.${field}`)}
              hint={example ? t('imports.example', { example }) : undefined}
              error={field === missingField && !example ? t('imports.columnNeeded') : undefined}
              options={columnOptions}
              value={columnIndex}
              onChange={(index) => assignColumn(field, index)}
            />
          );
        })}
      </ScrollBody>
    </Screen>
  );
}

function ColumnsNotice({ question }: { question: SheetQuestion | null }): ReactNode {
  const { t } = useTranslation();
  if (question?.topic !== 'column') return <Notice isBanner message={t('imports.columnsHint')} />;

  const values = { field: t(`imports.fields.${question.field}`), header: question.emptyHeader };
  const message = t(question.emptyHeader === null ? 'imports.columnMissing' : 'imports.columnEmpty', values);
  return <Notice isBanner tone="warning" icon="alert-triangle" message={message} />;
}
