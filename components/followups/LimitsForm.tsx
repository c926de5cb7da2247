import { emailSchema, formatTypedAmount, settingsSchema, typedAmountSchema } from '@chukta/core';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/ui/AmountField';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { navigateBack } from '@/components/ui/navigation';
import type { Option } from '@/components/ui/option';
import { SelectField } from '@/components/ui/SelectField';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { useCompany } from '@/db/company-scope';
import { useFollowupSettings } from '@/db/followup';
import { allowBlank, useSchemaForm } from '@/hooks/use-schema-form';

import { formatTimeOfDay } from './followup-text';
import { typedIntegerSchema } from './typed-integer';
import { useFollowupCommands } from './use-followup-commands';
import { useTimeZoneOptions } from './use-time-zone-options';

const schema = settingsSchema.extend({
  maxRemindersPerWeek: typedIntegerSchema.pipe(settingsSchema.shape.maxRemindersPerWeek),
  defaultCreditDays: typedIntegerSchema.pipe(settingsSchema.shape.defaultCreditDays),
  replyTo: allowBlank(emailSchema),
  repeatDays: allowBlank(typedIntegerSchema.pipe(settingsSchema.shape.repeatDays.unwrap())),
  minChaseAmount: allowBlank(typedAmountSchema).transform((amount) => amount ?? 0),
});

const TIMES_OF_DAY = range(24).flatMap((hour) =>
  ['00', '30'].map((minutes) => `${String(hour).padStart(2, '0')}:${minutes}`),
);

export function LimitsForm(): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const settings = useFollowupSettings();
  const { saveSettings } = useFollowupCommands();
  const timeZoneOptions = useTimeZoneOptions(settings.timezone);
  const timeOptions = TIMES_OF_DAY.map((value) => ({ value, label: formatTimeOfDay(value) }));
  const form = useSchemaForm({
    schema,
    defaultValues: {
      ...settings,
      maxRemindersPerWeek: String(settings.maxRemindersPerWeek),
      defaultCreditDays: String(settings.defaultCreditDays),
      replyTo: settings.replyTo ?? '',
      repeatDays: String(settings.repeatDays ?? ''),
      minChaseAmount: settings.minChaseAmount ? formatTypedAmount(settings.minChaseAmount, baseCurrency) : '',
    },
    async onSubmit(values) {
      await saveSettings(values);
      navigateBack();
    },
  });
  const { control } = form;

  function renderChoice(
    name: 'quietStart' | 'quietEnd' | 'timezone',
    label: string,
    options: Option<string>[],
  ): ReactNode {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <SelectField label={label} options={options} value={field.value} onChange={field.onChange} />
        )}
      />
    );
  }

  return (
    <FormScreen title={t('followups.limitsTitle')} submitLabel={t('followups.save')} form={form}>
      <Card gap="md">
        <Row gap="md" align="flex-start">
          <Column isFlexible>{renderChoice('quietStart', t('followups.quietStart'), timeOptions)}</Column>
          <Column isFlexible>{renderChoice('quietEnd', t('followups.quietEnd'), timeOptions)}</Column>
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('followups.quietHint')}
        </Text>
        {renderChoice('timezone', t('followups.timeZone'), timeZoneOptions)}
      </Card>
      <Card gap="lg">
        <TextField
          control={control}
          name="repeatDays"
          label={t('followups.repeatDays')}
          hint={t('followups.repeatHint')}
          placeholder={t('followups.off')}
          inputMode="numeric"
          returnKeyType="done"
        />
        <AmountField
          control={control}
          name="minChaseAmount"
          label={t('followups.minAmount')}
          hint={t('followups.minAmountHint')}
          currency={baseCurrency}
          returnKeyType="done"
        />
      </Card>
      <Card gap="lg">
        <TextField
          control={control}
          name="maxRemindersPerWeek"
          label={t('followups.weeklyLimit')}
          hint={t('followups.weeklyHint')}
          inputMode="numeric"
          returnKeyType="done"
        />
        <TextField
          control={control}
          name="defaultCreditDays"
          label={t('followups.creditDays')}
          hint={t('followups.creditDaysHint')}
          inputMode="numeric"
          returnKeyType="done"
        />
        <TextField
          control={control}
          name="replyTo"
          label={t('followups.replyTo')}
          hint={t('followups.replyToHint')}
          {...EMAIL_INPUT_PROPS}
          autoComplete="email"
          returnKeyType="done"
          onSubmitEditing={form.submit.start}
        />
      </Card>
    </FormScreen>
  );
}
