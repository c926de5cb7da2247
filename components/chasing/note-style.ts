import { formatMoney, type Note, type PromiseStatus, type PromiseTerms } from '@chukta/core';
import type { TFunction } from 'i18next';

import { formatShortDate } from '@/components/reports/labels';
import type { BadgeProps } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tone';

export const NOTE_STYLES: Record<Note['kind'], { icon: IconName; tone: Tone }> = {
  Note: { icon: 'edit-3', tone: 'neutral' },
  Spoke: { icon: 'phone-call', tone: 'neutral' },
  NoAnswer: { icon: 'phone-missed', tone: 'neutral' },
  CallBack: { icon: 'clock', tone: 'neutral' },
  SaysPaid: { icon: 'help-circle', tone: 'warning' },
  Promise: { icon: 'calendar', tone: 'info' },
  HoldEnded: { icon: 'play', tone: 'neutral' },
  Dispute: { icon: 'flag', tone: 'warning' },
  DisputeResolved: { icon: 'check', tone: 'primary' },
  Query: { icon: 'message-circle', tone: 'warning' },
};

const PROMISE_TONES: Record<PromiseStatus, Tone> = {
  Open: 'info',
  Kept: 'primary',
  Missed: 'danger',
  PaidLate: 'warning',
  Cancelled: 'neutral',
};

export function getPromiseBadge(status: PromiseStatus, t: TFunction): BadgeProps {
  return { tone: PROMISE_TONES[status], label: t(`chasing.promiseStatuses.${status}`) };
}

export function describePromise({ amount, currency, date }: PromiseTerms, t: TFunction): string {
  return t('chasing.promiseTitle', { amount: formatMoney(amount, currency), date: formatShortDate(date) });
}
