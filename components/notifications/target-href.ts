import type { NotificationTarget } from '@chukta/core';
import type { Href } from 'expo-router';

export function getTargetHref(target: NotificationTarget): Href {
  switch (target.screen) {
    case 'payment':
      return `/payments/${target.recordId}`;
    case 'invoice':
      return `/invoices/${target.recordId}`;
    case 'customer':
      return `/customers/${target.recordId}`;
    case 'notifications':
      return '/notifications';
    case 'connector':
      return '/connect';
    case 'bankDetail':
      return '/settings/bank';
  }
}
