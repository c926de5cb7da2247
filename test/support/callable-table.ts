import { type CallableName, type CallableRequest, type CompanyCallableName, type Role } from '@chukta/core';

/** The IDs of one company's records. No other company has a record with any of them. */
export interface RecordIds {
  customerId: string;
  invoiceId: string;
  /** Allocated to the invoice. */
  paymentId: string;
  /** A Failed reminder. */
  reminderId: string;
  templateId: string;
  unusedTemplateId: string;
  /** An open invitation. */
  membershipId: string;
}

interface Row<Name extends CompanyCallableName> {
  roles: Role[];
  buildFields: (ids: RecordIds) => Omit<CallableRequest<Name>, 'companyId' | 'requestId'>;
}

const OWNER: Role[] = ['Owner'];
const COLLECTORS: Role[] = ['Owner', 'Collector'];
const MEMBERS: Role[] = ['Owner', 'Collector', 'Viewer'];

export const INVOICE_FIELDS = {
  kind: 'Sale',
  number: 'INV-9',
  date: '2026-11-01',
  dueDate: '2026-12-01',
  amount: 5000_00,
  currency: 'INR',
} as const;
export const PAYMENT_FIELDS = {
  kind: 'Receipt',
  date: '2026-12-20',
  amount: 1000_00,
  currency: 'INR',
  reference: '',
} as const;
export const TEMPLATE_FIELDS = { channel: 'Email', body: 'Please pay {amount}.' } as const;
const CSV_TEXT =
  'Customer Name,Invoice Number,Invoice Date,Due Date,Amount\nLotus Interiors,L-1,2026-11-15,2026-12-15,700\n';
const IMPORT_FILES = [{ name: 'invoices.csv', base64: Buffer.from(CSV_TEXT).toString('base64') }];

/** Who may call each company callable, with a valid request. Each request succeeds after those above it. */
export const COMPANY_CALLABLES: { [Name in CompanyCallableName]: Row<Name> } = {
  getCashForecast: { roles: MEMBERS, buildFields: () => ({}) },
  getCollectionsReport: { roles: MEMBERS, buildFields: () => ({}) },
  getAgeingReport: { roles: MEMBERS, buildFields: () => ({ asOfDate: null, rowRange: null }) },
  getLedgerTotals: {
    roles: MEMBERS,
    buildFields: ({ customerId }) => ({ filter: { customerId, period: null, voucherType: null } }),
  },
  getRemindersReport: { roles: MEMBERS, buildFields: () => ({ dayCount: 30 }) },
  listFigureRecords: {
    roles: MEMBERS,
    buildFields: ({ customerId }) => ({ figure: { type: 'open', customerId }, rowRange: null }),
  },
  exportLedger: {
    roles: MEMBERS,
    buildFields: ({ customerId }) => ({ filter: { customerId, period: null, voucherType: null } }),
  },
  exportCustomerHealth: { roles: MEMBERS, buildFields: () => ({}) },
  getStatementPdf: { roles: MEMBERS, buildFields: ({ customerId }) => ({ customerId }) },
  previewFollowups: { roles: MEMBERS, buildFields: () => ({}) },

  retryReminder: { roles: COLLECTORS, buildFields: ({ reminderId }) => ({ reminderId }) },
  sendReminder: { roles: COLLECTORS, buildFields: ({ customerId, invoiceId }) => ({ customerId, invoiceId }) },
  draftPhoneReminder: {
    roles: COLLECTORS,
    buildFields: ({ customerId, invoiceId }) => ({ customerId, invoiceId, channel: 'SMS', overrideCap: true }),
  },
  recordPhoneReminder: {
    roles: COLLECTORS,
    buildFields: ({ customerId, invoiceId }) => ({ customerId, channel: 'SMS', invoiceIds: [invoiceId] }),
  },
  revokeStatementLinks: { roles: COLLECTORS, buildFields: ({ customerId }) => ({ customerId }) },
  addNote: {
    roles: COLLECTORS,
    buildFields: ({ customerId }) => ({ customerId, noteId: 'note', kind: 'Note', text: 'Call after lunch.' }),
  },
  disputeInvoice: {
    roles: COLLECTORS,
    buildFields: ({ customerId, invoiceId }) => ({ customerId, invoiceId, reason: 'Damaged goods' }),
  },
  resolveDispute: { roles: COLLECTORS, buildFields: ({ customerId, invoiceId }) => ({ customerId, invoiceId }) },
  saveCustomer: { roles: COLLECTORS, buildFields: ({ customerId }) => ({ customerId, name: 'Renamed', isEdit: true }) },
  setAutomationPaused: { roles: COLLECTORS, buildFields: ({ customerId }) => ({ customerId, automationPaused: true }) },
  saveContact: {
    roles: COLLECTORS,
    buildFields: ({ customerId }) => ({
      customerId,
      address: { kind: 'Email', value: 'new@example.com' },
      whatsappOptIn: false,
      primary: false,
    }),
  },
  removeContact: { roles: COLLECTORS, buildFields: ({ customerId }) => ({ customerId, value: 'new@example.com' }) },
  saveInvoice: {
    roles: COLLECTORS,
    buildFields: ({ customerId, invoiceId }) => ({ ...INVOICE_FIELDS, customerId, invoiceId, isEdit: true }),
  },
  savePayment: {
    roles: COLLECTORS,
    buildFields: ({ customerId, paymentId }) => ({ ...PAYMENT_FIELDS, customerId, paymentId, isEdit: true }),
  },
  undoAllocation: { roles: COLLECTORS, buildFields: ({ paymentId, invoiceId }) => ({ paymentId, invoiceId }) },
  assignPayment: {
    roles: COLLECTORS,
    buildFields: ({ paymentId, invoiceId }) => ({ paymentId, assignments: [{ invoiceId, amount: 100 }] }),
  },
  rematchPayment: { roles: COLLECTORS, buildFields: ({ paymentId }) => ({ paymentId }) },
  removePayment: { roles: COLLECTORS, buildFields: ({ customerId, paymentId }) => ({ customerId, paymentId }) },
  voidInvoice: { roles: COLLECTORS, buildFields: ({ customerId, invoiceId }) => ({ customerId, invoiceId }) },
  removeCustomer: { roles: COLLECTORS, buildFields: ({ customerId }) => ({ customerId }) },

  pairConnector: { roles: OWNER, buildFields: () => ({}) },
  unpairConnector: { roles: OWNER, buildFields: () => ({}) },
  previewImport: { roles: OWNER, buildFields: () => ({ files: IMPORT_FILES }) },
  importFiles: { roles: OWNER, buildFields: () => ({ files: IMPORT_FILES, importId: 'import' }) },
  saveRate: { roles: OWNER, buildFields: () => ({ currency: 'USD', date: '2026-11-01', rate: 84 }) },
  removeRate: { roles: OWNER, buildFields: () => ({ currency: 'USD', date: '2026-11-01' }) },
  saveBankDetail: {
    roles: OWNER,
    buildFields: () => ({ accountName: 'Meridian Traders', accountNumber: '50200123456789', bankCode: 'TEST0001234' }),
  },
  saveFollowupSettings: { roles: OWNER, buildFields: () => ({ settings: { maxRemindersPerWeek: 5 } }) },
  saveTemplate: { roles: OWNER, buildFields: () => ({ template: { ...TEMPLATE_FIELDS, id: 'new', name: 'New' } }) },
  saveFollowupSteps: {
    roles: OWNER,
    buildFields: ({ templateId }) => ({ steps: [{ offsetDays: 3, channel: 'Email', templateId, enabled: true }] }),
  },
  deleteTemplate: { roles: OWNER, buildFields: ({ unusedTemplateId }) => ({ templateId: unusedTemplateId }) },
  inviteMember: { roles: OWNER, buildFields: () => ({ email: 'new@example.com', role: 'Viewer' }) },
  resendInvitation: { roles: OWNER, buildFields: ({ membershipId }) => ({ membershipId }) },
  changeMemberRole: { roles: OWNER, buildFields: ({ membershipId }) => ({ membershipId, role: 'Viewer' }) },
  removeMember: { roles: OWNER, buildFields: ({ membershipId }) => ({ membershipId }) },
  deleteCompany: { roles: OWNER, buildFields: () => ({ typedName: 'Meridian Traders' }) },
};

export const PUBLIC_CALLABLES = ['requestCode', 'verifyCode'] as const;

type UserCallableName = Exclude<CallableName, CompanyCallableName | (typeof PUBLIC_CALLABLES)[number]>;

/** A request to each callable that needs a signed-in user and no company. */
export const USER_CALLABLES: { [Name in UserCallableName]: CallableRequest<Name> } = {
  registerCompany: { requestId: 'request', name: 'Meridian Traders' },
  listChannels: {},
  requestEmailCode: { email: 'new@example.com' },
  verifyEmail: { email: 'new@example.com', code: '123456' },
  requestDeletionCode: {},
  deleteAccount: { code: '123456', ownedCompanyIds: [] },
};
