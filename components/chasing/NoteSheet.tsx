import { createRequiredTextSchema, MAX_NOTE_LENGTH, SAYS_PAID_HOLD_DAYS, type Customer } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useUserScope } from '@/db/user-scope';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';

import { deleteDraft, getDraft, useDraftSaving } from './drafts';
import { NOTE_INPUT_PROPS } from './note-input';
import { NOTE_STYLES } from './note-style';
import { PromiseForm } from './PromiseForm';
import { useAddNote, type NoteFields } from './use-add-note';

const ONE_TAP_OUTCOMES = ['SaysPaid', 'CallBack', 'NoAnswer'] as const;

const schema = z.object({ text: createRequiredTextSchema(MAX_NOTE_LENGTH) });

interface NoteSheetProps {
  customer: Customer;
  /** After a call, a note without an outcome counts as contact too. */
  isAfterCall: boolean;
  onClose: () => void;
}

/** An outcome is saved in one tap, together with any text that was typed. */
export function NoteSheet({ customer, isAfterCall, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const addNote = useAddNote(customer);
  const { userId } = useUserScope();
  const draftKey = `${userId}/note/${customer.companyId}/${customer.id}`;
  const [isPromising, setIsPromising] = useState(false);

  async function saveNote(fields: NoteFields): Promise<void> {
    await addNote(fields);
    deleteDraft(draftKey);
    onClose();
  }

  const form = useSchemaForm({
    schema,
    defaultValues: { text: getDraft(draftKey) },
    onSubmit: ({ text }) => saveNote({ kind: isAfterCall ? 'Spoke' : 'Note', text }),
  });
  useDraftSaving(draftKey, useWatch({ control: form.control, name: 'text' }));
  const saveOutcome = useAction(
    (kind: NoteFields['kind']) => saveNote({ kind, text: form.getValues('text') }),
    'inline',
  );
  const noteField = (
    <TextField
      control={form.control}
      name="text"
      label={t('chasing.note')}
      placeholder={t('chasing.notePlaceholder')}
      {...NOTE_INPUT_PROPS}
    />
  );

  if (isPromising) {
    return (
      <Sheet title={t('chasing.noteTitles.Promise')} subtitle={customer.name} onClose={onClose}>
        <PromiseForm
          customer={customer}
          onSubmit={(promise) => saveNote({ kind: 'Promise', text: form.getValues('text'), promise })}
        >
          {noteField}
        </PromiseForm>
      </Sheet>
    );
  }

  function startPromise(): void {
    // The note is optional here, so an earlier "required" error must not stay.
    form.reset(form.getValues());
    setIsPromising(true);
  }

  return (
    <Sheet
      title={t(isAfterCall ? 'chasing.callTitle' : 'chasing.noteTitle')}
      subtitle={customer.name}
      onClose={onClose}
    >
      <RowCard>
        <ListRow
          {...NOTE_STYLES.Promise}
          title={t('chasing.noteTitles.Promise')}
          subtitle={t('chasing.promiseHint')}
          onPress={startPromise}
        />
        {ONE_TAP_OUTCOMES.map((kind) => (
          <ListRow
            key={kind}
            {...NOTE_STYLES[kind]}
            title={t(`chasing.noteTitles.${kind}`)}
            subtitle={
              kind === 'SaysPaid'
                ? t('chasing.saysPaidHint', { count: SAYS_PAID_HOLD_DAYS })
                : t('chasing.tomorrowHint')
            }
            hasChevron={false}
            onPress={() => saveOutcome.start(kind)}
          />
        ))}
      </RowCard>
      {noteField}
      <ErrorText message={saveOutcome.errorMessage ?? form.submit.errorMessage} />
      <Button label={t('chasing.saveNote')} onPress={form.submit.start} isLoading={form.submit.isRunning} />
    </Sheet>
  );
}
