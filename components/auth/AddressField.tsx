import { emailSchema, typedMobileSchema, type ContactAddress } from '@chukta/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import type { SchemaForm } from '@/hooks/use-schema-form';

export const typedAddressSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('Email'), value: emailSchema }),
  z.object({ kind: z.literal('Mobile'), value: typedMobileSchema }),
]);

const KINDS = ['Email', 'Mobile'] as const;
const INPUT_PROPS = { Email: EMAIL_INPUT_PROPS, Mobile: { inputMode: 'tel' } } as const;
const AUTOCOMPLETE_HINTS = { Email: 'email', Mobile: 'tel' } as const;

interface AddressFieldProps {
  form: SchemaForm<ContactAddress, ContactAddress>;
  /** True for the user's own address, which the field asks for at once and the device can fill in. */
  isOwn?: boolean;
}

/** Takes an e-mail address or a mobile number, each with its own keyboard. */
export function AddressField({ form, isOwn }: AddressFieldProps): ReactNode {
  const { t } = useTranslation();
  const kind = useWatch({ control: form.control, name: 'kind' });

  return (
    <Column gap="lg">
      <SegmentedControl
        label={t('auth.addressKind')}
        options={KINDS.map((value) => ({ value, label: t(`auth.kinds.${value}`) }))}
        value={kind}
        onChange={(chosenKind) => chosenKind !== kind && form.reset({ kind: chosenKind, value: '' })}
      />
      <TextField
        // iOS changes the keyboard only for a new input.
        key={kind}
        control={form.control}
        name="value"
        label={t(kind === 'Email' ? 'auth.email' : 'auth.mobile')}
        placeholder={t(kind === 'Email' ? 'auth.emailPlaceholder' : 'auth.mobilePlaceholder')}
        hint={kind === 'Mobile' ? t('auth.mobileHint') : undefined}
        {...INPUT_PROPS[kind]}
        autoComplete={isOwn ? AUTOCOMPLETE_HINTS[kind] : 'off'}
        autoFocus={isOwn}
        returnKeyType="done"
        onSubmitEditing={form.submit.start}
      />
    </Column>
  );
}
