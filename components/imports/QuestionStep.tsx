import { DATE_ORDERS, DECIMAL_MARKS, formatCalendarDate, type SheetQuestion } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StatusView } from '@/components/ui/StatusView';

import { ReadingStep } from './ReadingSteps';
import type { StepProps } from './step-props';

interface QuestionStepProps extends StepProps {
  question: Exclude<SheetQuestion, { topic: 'column' }>;
}

/** Asks how to read dates or amounts that fit two formats. */
export function QuestionStep({ question, draft, reviseDraft, onChooseFiles }: QuestionStepProps): ReactNode {
  const { t } = useTranslation();
  if (reviseDraft.isRunning) return <ReadingStep />;

  const answers =
    question.topic === 'dateOrder'
      ? DATE_ORDERS.map((dateOrder) => ({
          label: formatCalendarDate(question.dates[dateOrder], 'd MMMM yyyy'),
          mapping: { dateOrder },
        }))
      : DECIMAL_MARKS.map((decimalMark) => ({
          label: t(`imports.decimalMark.${decimalMark}`),
          mapping: { decimalMark },
        }));

  return (
    <Screen
      title={t('imports.title')}
      footer={<Button variant="plain" label={t('imports.chooseAnother')} onPress={onChooseFiles} />}
    >
      <ScrollBody>
        <StatusView
          icon={question.topic === 'dateOrder' ? 'calendar' : 'hash'}
          title={t(`imports.${question.topic}.question`, { example: question.example })}
          message={t(`imports.${question.topic}.message`)}
        >
          {answers.map(({ label, mapping }) => (
            <Button
              key={label}
              variant="soft"
              label={label}
              onPress={() => reviseDraft.start({ mapping: { ...draft.choices.mapping, ...mapping } })}
            />
          ))}
        </StatusView>
      </ScrollBody>
    </Screen>
  );
}
