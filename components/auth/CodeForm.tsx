import {
  DomainError,
  SIGN_IN_CODE_INTERVAL_SECONDS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorText } from '@/components/ui/ErrorText';
import { FormScreen } from '@/components/ui/FormScreen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useAction } from '@/hooks/use-action';
import { useCountdown } from '@/hooks/use-clock';
import { showToast } from '@/store/toast';

import { CodeInput } from './CodeInput';

interface CodeFormProps {
  /** The address that has just been sent a code. */
  identifier: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  changeLink: { label: string; onPress: () => void };
  /** Names an action that cannot be undone. It then takes a tap, where the last digit otherwise submits. */
  destructiveLabel?: string;
}

function getResendDeadline(): number {
  return Date.now() + SIGN_IN_CODE_INTERVAL_SECONDS * 1000;
}

export function CodeForm({ identifier, onSubmit, onResend, changeLink, destructiveLabel }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [submittedCode, setSubmittedCode] = useState<string | null>(null);
  const [resendDeadline, setResendDeadline] = useState(getResendDeadline);
  const isDestructive = destructiveLabel !== undefined;
  const resendCountdown = useCountdown(resendDeadline);

  const submit = useAction(async (typedCode: string = code) => {
    setSubmittedCode(typedCode);
    if (typedCode.length < SIGN_IN_CODE_LENGTH)
      throw new DomainError('code-incomplete', `code has ${typedCode.length} digits`);
    await onSubmit(typedCode);
  }, 'inline');
  const resend = useAction(async () => {
    await onResend();
    setCode('');
    setResendDeadline(getResendDeadline());
    showToast(t('auth.codeSentAgain'));
  });
  const errorMessage = code === submittedCode ? submit.errorMessage : null;

  function handleChange(digits: string): void {
    setCode(digits);
    if (!isDestructive && digits.length === SIGN_IN_CODE_LENGTH && digits !== code) submit.start(digits);
  }

  return (
    <FormScreen
      isPlain
      isDestructive={isDestructive}
      submitLabel={destructiveLabel ?? t('common.continue')}
      form={{ submit: { ...submit, errorMessage: null } }}
    >
      <Column gap="xl">
        <Column gap="md">
          <Text variant="display" role="heading">
            {t('auth.codeTitle')}
          </Text>
          <Column>
            <Text color="textSecondary">{t('auth.codeSentTo', { length: SIGN_IN_CODE_LENGTH })}</Text>
            <Text weight="semibold">{identifier}</Text>
            <Text color="textSecondary">{t('auth.codeLifetime', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}</Text>
          </Column>
        </Column>
        <CodeInput value={code} onChange={handleChange} hasError={errorMessage !== null} />
      </Column>
      <ErrorText message={errorMessage} />
      <Row gap="md" justify="space-between">
        {resendCountdown ? (
          <Text variant="secondary" color="textSecondary" isTabular>
            {t('auth.sendAgainIn', { time: resendCountdown })}
          </Text>
        ) : (
          <TextLink label={t('auth.sendAgain')} onPress={resend.start} />
        )}
        <TextLink {...changeLink} />
      </Row>
    </FormScreen>
  );
}
