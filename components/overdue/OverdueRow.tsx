import type { Invoice } from '@chukta/core';
import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RemindControl } from '@/components/reminders/RemindControl';
import { useOpenReminderSheet } from '@/components/reminders/ReminderSheetProvider';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { SPACING } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';
import type { WithPending } from '@/db/pending';
import type { ReminderState } from '@/db/reminder';
import { useIsTableLayout } from '@/hooks/use-layout';

import { InvoiceButton, ROW_BOTTOM_PADDING } from './InvoiceButton';

interface OverdueRowProps {
  invoice: WithPending<Invoice>;
  storedState: ReminderState | undefined;
}

/** Memoized, because each change of a reminder's status renders the list, and swipeable rows are slow. */
export const OverdueRow = memo(SwipeableInvoice, isEqual);

/** The Remind control lies over the row's own button, not inside it, so that a screen reader reaches both. */
function SwipeableInvoice({ invoice, storedState }: OverdueRowProps): ReactNode {
  const { t } = useTranslation();
  const canRemind = useCompany().canRemind && !invoice.dispute;
  const openReminderSheet = useOpenReminderSheet();
  const isTable = useIsTableLayout();
  const [controlWidth, setControlWidth] = useState(0);

  const content = (
    <View testID="overdue-row">
      <InvoiceButton
        invoice={invoice}
        reservedWidth={canRemind ? controlWidth : 0}
        onPress={() => router.push(`/invoices/${invoice.id}`)}
      />
      {canRemind && (
        <View
          style={[styles.control, isTable && styles.tableControl]}
          onLayout={({ nativeEvent }) => setControlWidth(nativeEvent.layout.width)}
        >
          <RemindControl invoice={invoice} storedState={storedState} onPress={() => openReminderSheet(invoice)} />
        </View>
      )}
    </View>
  );

  if (!canRemind) return content;
  return (
    <SwipeRow itemId={invoice.id} icon="send" label={t('reminders.remind')} onSwipe={() => openReminderSheet(invoice)}>
      {content}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  control: { position: 'absolute', right: SPACING.lg, bottom: ROW_BOTTOM_PADDING },
  tableControl: { top: 0, bottom: 0, justifyContent: 'center' },
});
