import type { ErrorEvent } from '@sentry/react-native';

import { scrubEvent } from './crash-reports';

const event: ErrorEvent = {
  type: undefined,
  message: 'Kaveri',
  transaction: '/customers/Kaveri',
  user: { email: 'kaveri@example.com' },
  request: { url: 'https://app.example/overdue?search=Kaveri' },
  breadcrumbs: [{ category: 'touch', message: 'Remind Kaveri' }],
  extra: { customer: 'Kaveri' },
  tags: { route: 'Kaveri' },
  contexts: { device: { name: 'Kaveri’s phone', model: 'Pixel 9' }, react: { componentStack: 'Kaveri' } },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: 'cannot read Kaveri',
        stacktrace: {
          frames: [
            { filename: 'https://app.example/customers/Kaveri' },
            { filename: 'app:///index.android.bundle', function: 'OverdueRow', lineno: 7, vars: { name: 'Kaveri' } },
          ],
        },
      },
    ],
  },
};

it('leaves no customer data in an event', () => {
  expect(JSON.stringify(scrubEvent(event))).not.toMatch(/kaveri/i);
});

it('keeps the position in the code', () => {
  expect(scrubEvent(event).exception?.values?.[0]?.stacktrace?.frames?.[1]).toEqual({
    filename: 'app:///index.android.bundle',
    function: 'OverdueRow',
    lineno: 7,
  });
});
