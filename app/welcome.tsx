import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { useOpenDemo } from '@/components/demo/demo-navigation';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsWideLayout } from '@/hooks/use-layout';
import { createStyles } from '@/hooks/use-theme';

export default function WelcomeRoute(): ReactNode {
  const { t } = useTranslation();
  const openDemo = useOpenDemo();
  const isWide = useIsWideLayout();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody>
        <Column gap="md" style={styles.content}>
          <Row gap="md">
            <Logo />
            <Text variant="title">{t('common.appName')}</Text>
          </Row>
          {!isWide && <WelcomeHero />}
          <Column gap="sm" style={styles.pitch}>
            <Text variant="display" role="heading">
              {t('welcome.headline')}
            </Text>
            <Text color="textSecondary">{t('welcome.pitch')}</Text>
          </Column>
        </Column>
      </ScrollBody>
      <Column gap="sm" style={styles.actions}>
        <Button label={t('auth.signUp.action')} onPress={() => router.push('/sign-up')} />
        <Button variant="soft" label={t('auth.signIn.action')} onPress={() => router.push('/sign-in')} />
        <Button variant="plain" label={t('demo.explore')} onPress={openDemo.start} isLoading={openDemo.isRunning} />
      </Column>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, justifyContent: 'center' },
  pitch: { marginTop: SPACING.sm },
  actions: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
