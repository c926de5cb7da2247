import { kebabCase } from 'es-toolkit';

import { PORTS } from '@/dev/addresses';
import { createHashedId } from '@/functions/src/runtime/hashing';

import { createEmail, createOwner, signIn } from '../support/browser-fixtures';
import { signInAsOwner, signInAsViewer } from './sample-company';
import { chooseOption, closeSheet, fillField, loadRoute, loadRoutes, pickFile, waitForText } from './steps';
import type { Tour } from './tour';

const SYNCED_CUSTOMER_URL = `/customers/${createHashedId('kaveri-hardware')}`;
const REPORT_ROUTES = ['sales', 'ageing', 'ledger', 'projection', 'forecast', 'health', 'collections', 'reminders'].map(
  (name) => `reports/${name}`,
);
const TAB_ROUTES = ['index', 'overdue', 'customers', 'payments', 'reports'].map((name) => `(tabs)/${name}`);

export const TOURS: Tour[] = [
  {
    name: 'visitor',
    states: [
      ...loadRoutes(['sign-up', 'sign-in']),
      { route: 'sign-in', name: 'sign-in-invalid', steps: ['Send code'] },
      {
        route: 'verify',
        name: 'verify',
        steps: [(page) => page.getByRole('textbox').fill(createEmail()), 'Send code', 'Continue'],
      },
      { route: '+not-found', name: 'not-found', url: '/no/such/page' },
      loadRoute('welcome'),
      { route: '(tabs)/index', name: 'demo-home', steps: ['Explore demo'] },
      { route: '(tabs)/overdue', name: 'demo-reminder', steps: [/^\d+ invoices$/, /^Remind .* about/] },
    ],
  },
  {
    name: 'daily-work',
    setUp: signInAsOwner,
    states: [
      ...loadRoutes([...TAB_ROUTES, 'chase', 'customers/[id]', 'invoices/[id]', 'payments/[id]']),
      ...loadRoutes(['customers', 'invoices', 'payments'].flatMap((name) => [`${name}/new`, `${name}/edit/[id]`])),
      loadRoute('invoices/new', { name: 'invoice-invalid', steps: ['Save invoice'] }),
      loadRoute('customers/contact', { url: '/customers/contact?customerId=manual' }),
      loadRoute('customers/[id]', { name: 'customer-synced', url: SYNCED_CUSTOMER_URL }),
      ...['Ledger', 'History', 'Contacts'].map((tab) => ({
        route: 'customers/[id]',
        name: `customer-${kebabCase(tab)}`,
        steps: [chooseOption(tab)],
      })),
      loadRoute('(tabs)/index', { name: 'add-menu', steps: ['Add'] }),
      loadRoute('(tabs)/index', { name: 'company-switcher', steps: [/switch company$/] }),
      loadRoute('(tabs)/payments', { name: 'assign-payment', steps: [/^Shree/] }),
      loadRoute('(tabs)/overdue', { name: 'reminder-without-contact', steps: [/^Remind Shree/] }),
      loadRoute('(tabs)/overdue', { name: 'reminder', steps: [/^Remind (?!Shree).* about/] }),
      {
        route: '(tabs)/overdue',
        name: 'overdue-offline',
        steps: [(page) => page.context().setOffline(true), 'Send e-mail'],
      },
      { route: 'pending-changes', name: 'pending-changes', steps: ['1 queued'] },
      { route: 'pending-changes', name: 'confirmation', steps: [/^Discard /] },
    ],
  },
  {
    name: 'sheets',
    setUp: signInAsOwner,
    states: [
      loadRoute('customers/[id]', { name: 'statement', url: SYNCED_CUSTOMER_URL, steps: [/^(Share s|S)tatement/] }),
      { route: 'customers/[id]', name: 'note', steps: [closeSheet, /note$/i] },
      { route: 'customers/[id]', name: 'promise', steps: [/^Promised to pay/] },
      loadRoute('invoices/[id]', { name: 'more-actions', steps: [/^More/] }),
      { route: 'invoices/[id]', name: 'dispute', steps: [closeSheet, /^Mark as disputed/] },
      loadRoute('invoices/new', { name: 'customer-picker', steps: [/^Customer\b(?!s)/] }),
      loadRoute('customers/new', { name: 'duplicate-name', steps: [fillField('Customer name', 'Kaveri Hardware')] }),
      loadRoute('(tabs)/overdue', { name: 'selection', steps: ['Select invoices to remind', /^Select (all|first)/] }),
      { route: '(tabs)/overdue', name: 'remind-many', steps: ['Review'] },
      { route: '(tabs)/overdue', name: 'reminded', steps: [/^Send \d+/, waitForText('Sent today')] },
      { route: '(tabs)/overdue', name: 'no-search-result', steps: [fillField('Filter by customer', 'zzz')] },
      loadRoute('(tabs)/payments', { name: 'matched-payments', steps: [chooseOption('Matched')] }),
      ...loadRoutes(['reminders', 'reports/reminders']),
      loadRoute('reports/ledger', { name: 'period-filter', steps: [/Last 3 months/] }),
      loadRoute('follow-ups/index', { name: 'step', steps: ['Add step'] }),
      loadRoute('settings/team/invite', {
        name: 'invited',
        steps: [
          fillField('E-mail address', 'collector@meridian.example'),
          'Send invitation',
          waitForText(/^Invitation sent/),
        ],
      }),
      loadRoute('settings/team/index', { name: 'member', steps: [/^collector@/] }),
      loadRoute('settings/index', { name: 'language', steps: [/^Language/] }),
      { route: 'settings/index', name: 'hindi-settings', steps: [chooseOption('हिन्दी'), waitForText('भाषा')] },
      loadRoute('(tabs)/index', { name: 'hindi-home' }),
      loadRoute('(tabs)/overdue', { name: 'hindi-overdue' }),
    ],
  },
  {
    name: 'reports',
    setUp: signInAsViewer,
    states: [
      ...loadRoutes(['(tabs)/overdue', 'customers/[id]', 'settings/index', ...REPORT_ROUTES]),
      loadRoute('reports/grade', { url: '/reports/grade?grade=A' }),
      loadRoute('reports/records', { url: '/reports/forecast', steps: ['See all'] }),
    ],
  },
  {
    name: 'settings',
    setUp: signInAsOwner,
    states: [
      ...loadRoutes(
        [
          'index',
          'profile',
          'email',
          'notifications',
          'bank',
          'rates',
          'rate',
          'team/index',
          'team/invite',
          'delete-account',
        ].map((name) => `settings/${name}`),
      ),
      ...loadRoutes(['index', 'limits', 'templates/index', 'templates/new'].map((name) => `follow-ups/${name}`)),
      loadRoute('follow-ups/templates/[id]', { url: '/follow-ups/templates', steps: [/^Gentle/] }),
      loadRoute('follow-ups/preview', { url: '/follow-ups/preview?stepId=suggested-2' }),
      ...loadRoutes(['reminders', 'notifications', 'companies/new', 'companies/index']),
      { route: 'companies/edit/[id]', name: 'company-edit', steps: [/^(Edit|Rename|Manage)/] },
      { route: 'companies/delete/[id]', name: 'company-delete', steps: [/^Delete/] },
      loadRoute('connect'),
      { route: 'connect', name: 'pairing-code', steps: ['Pair another computer'] },
      loadRoute('import'),
      {
        route: 'import',
        name: 'import-preview',
        steps: [
          pickFile('Date,Invoice No,Customer,Amount\n2026-06-25,A-1,Nila Stores,4200\n2026-06-31,A-2,Nila Stores,90'),
        ],
      },
    ],
  },
  {
    name: 'empty',
    setUp: async (page) => signIn(page, (await createOwner()).email),
    states: [
      ...loadRoutes([...TAB_ROUTES, 'chase', ...REPORT_ROUTES]),
      loadRoute('(tabs)/payments', {
        name: 'loading',
        steps: [
          (page) =>
            page.route(
              ({ port }) => port === String(PORTS.firestore),
              () => undefined,
            ),
          chooseOption('Matched'),
        ],
        isLoading: true,
      }),
      { route: '(tabs)/payments', name: 'error', steps: [(page) => page.context().setOffline(true)] },
    ],
  },
];
