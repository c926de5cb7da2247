import { settingsSchema } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useFollowupSettings } from '@/db/followup';
import { useSchemaForm } from '@/hooks/use-schema-form';

import { typedIntegerSchema } from './typed-integer';
import { useFollowupCommands } from './use-followup-commands';

const schema = z.object({ defaultCreditDays: typedIntegerSchema.pipe(settingsSchema.shape.defaultCreditDays) });

export function CreditDaysSheet({ onSaved, onClose }: { onSaved: () => void; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { saveSettings } = useFollowupCommands();
  const { control, submit } = useSchemaForm({
    schema,
    defaultValues: { defaultCreditDays: String(useFollowupSettings().defaultCreditDays) },
    onSubmit: (values) => saveSettings(values).then(onSaved),
  });

  return (
    <Sheet title={t('followups.creditDaysQuestion')} onClose={onClose}>
      <TextField
        control={control}
        name="defaultCreditDays"
        label={t('followups.creditDays')}
        hint={t('followups.creditDaysHint')}
        selectTextOnFocus
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={submit.start}
      />
      <ErrorText message={submit.errorMessage} />
      <Button label={t('common.continue')} onPress={submit.start} isLoading={submit.isRunning} />
    </Sheet>
  );
}
