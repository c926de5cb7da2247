import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmationHost } from '@/components/ui/ConfirmationHost';
import { Column } from '@/components/ui/Stack';
import { StatusView } from '@/components/ui/StatusView';
import { useColors } from '@/hooks/use-theme';

import { useAppLock } from './use-app-lock';

/** Covers `children` while the app is locked. They stay mounted, so a half-filled form survives. */
export function AppLock({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { isLocked, requestUnlock } = useAppLock();

  return (
    <>
      <Column isFlexible aria-hidden={isLocked}>
        {children}
      </Column>
      {/* A dialog is a native window, which the lock screen cannot cover. */}
      {!isLocked && <ConfirmationHost />}
      {isLocked && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
          <StatusView icon="lock" title={t('shell.lockedTitle')} message={t('shell.lockedMessage')}>
            <Button icon="unlock" label={t('shell.unlock')} onPress={requestUnlock} />
          </StatusView>
        </View>
      )}
    </>
  );
}
