import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { HeroCard } from '@/components/ui/HeroCard';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { RAISED_SHADOW } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { useIsShortScreen, useIsWideLayout } from '@/hooks/use-layout';
import { createStyles } from '@/hooks/use-theme';

const STEPS = [
  { name: 'overdue', icon: 'clock', tone: 'warning', alignSelf: 'flex-start' },
  { name: 'reminded', icon: 'send', tone: 'info', alignSelf: 'center' },
  { name: 'received', icon: 'check', tone: 'primary', alignSelf: 'flex-end' },
] as const;

/** An illustration of one invoice's way from overdue to paid. */
export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  // On a short phone the headline needs the room.
  const steps = useIsShortScreen() && !isWide ? STEPS.slice(-1) : STEPS;

  return (
    <HeroCard aria-hidden style={styles.hero}>
      <Column gap="lg" style={styles.steps}>
        {steps.map(({ name, icon, tone, alignSelf }, index) => (
          <Animated.View
            key={name}
            entering={FadeInDown.delay(index * 150)}
            style={[styles.step, steps.length > 1 && { alignSelf, width: '88%' }]}
          >
            <ListRow icon={icon} tone={tone} title={t(`welcome.${name}Title`)} subtitle={t(`welcome.${name}Detail`)} />
          </Animated.View>
        ))}
      </Column>
    </HeroCard>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { flexGrow: 1, justifyContent: 'center', padding: 20, borderRadius: RADIUS.sheet },
  steps: { alignSelf: 'center', width: '100%', maxWidth: 400 },
  step: { borderRadius: RADIUS.card, backgroundColor: colors.surface, boxShadow: RAISED_SHADOW },
}));
