import {
  formatCalendarDate,
  formatInTimeZone,
  formatMoney,
  getPromiseStatus,
  type Customer,
  type Note,
  type Payment,
  type TimelineRecord,
} from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPendingBadge } from '@/components/records/pending-badge';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tone';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';
import type { WithPending } from '@/db/pending';
import { useUserScope } from '@/db/user-scope';

import { describePromise, getPromiseBadge, NOTE_STYLES } from './note-style';

export function TimelineRow({ record, customer }: { record: TimelineRecord; customer: Customer }): ReactNode {
  if ('channel' in record) return <ReminderRow reminder={record} />;
  return 'author' in record ? <NoteEvent note={record} customer={customer} /> : <PaymentEvent payment={record} />;
}

function NoteEvent({ note, customer }: { note: WithPending<Note>; customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { settings, today } = useCompany();
  const { userId } = useUserScope();
  const status = customer.promise?.noteId === note.id ? getPromiseStatus(customer, today) : note.promiseStatus;
  const statusBadge = status ? getPromiseBadge(status, t) : undefined;
  const author = note.author?.userId === userId ? t('chasing.byYou') : (note.author?.name ?? t('chasing.byCustomer'));

  return (
    <EventRow
      {...NOTE_STYLES[note.kind]}
      title={
        note.promise
          ? describePromise(note.promise, t)
          : t(`chasing.noteTitles.${note.kind}`, { number: note.invoiceNumber ?? '' })
      }
      badge={note.isPending ? getPendingBadge(t) : statusBadge}
      text={note.text}
      details={`${author} · ${formatInTimeZone(note.createdAt, settings.timezone, t('formats.dateTime'))}`}
    />
  );
}

function PaymentEvent({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const title = `${t(`payments.kinds.${payment.kind}`)} · ${formatMoney(payment.amount, payment.currency)}`;
  const source = t(payment.externalRef === null ? 'chasing.enteredByHand' : 'chasing.fromBooks');
  const details = `${source} · ${formatCalendarDate(payment.date)}`;
  return (
    <Touchable label={`${title}, ${details}`} onPress={() => router.push(`/payments/${payment.id}`)}>
      <EventRow icon="arrow-down-left" tone="primary" title={title} details={details} />
    </Touchable>
  );
}

interface EventRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Who did it, and when. */
  details: string;
  badge?: BadgeProps;
  text?: string;
}

function EventRow({ icon, tone, title, details, badge, text }: EventRowProps): ReactNode {
  return (
    <Row gap="md" align="flex-start" style={styles.row} testID="timeline-row">
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible gap="xs">
        <Row gap="xs" canWrap justify="space-between">
          <Text weight="semibold">{title}</Text>
          {badge && <Badge {...badge} />}
        </Row>
        {Boolean(text) && <Text selectable>{text}</Text>}
        <Text variant="secondary" color="textSecondary">
          {details}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: SPACING.md } });
