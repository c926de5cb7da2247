import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { Action } from '@/hooks/use-action';
import { useIsWideLayout } from '@/hooks/use-layout';
import { requestConfirmation } from '@/store/confirmation';

import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Screen, type ScreenProps } from './Screen';
import { useScrollContentStyle } from './ScrollBody';

/** Keeps the focused field and its error above the footer, which rides on the keyboard. */
const FOCUSED_FIELD_OFFSET = 120;

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  submitLabel: string;
  isDestructive?: boolean;
  /** From `useSchemaForm`. A failed submission shows above the button, and leaving with unsaved changes asks first. */
  form: { submit: Action; hasUnsavedChanges?: boolean };
}

export function FormScreen({ submitLabel, isDestructive, form, children, ...screenProps }: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const navigation = useNavigation();
  const { submit, hasUnsavedChanges = false } = form;

  usePreventRemove(hasUnsavedChanges && !submit.isRunning, ({ data }) => {
    void requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  const footer = (
    <>
      <ErrorText message={submit.errorMessage} />
      <Button
        variant={isDestructive ? 'danger' : 'solid'}
        label={submitLabel}
        onPress={submit.start}
        isLoading={submit.isRunning}
      />
    </>
  );

  // In a wide window the button follows the fields, since the window's bottom edge is far from them.
  return (
    <Screen {...screenProps} footer={!isWide && footer}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useScrollContentStyle()}
      >
        {children}
        {isWide && footer}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
