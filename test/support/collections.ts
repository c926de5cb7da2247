/** Every collection under `companies/{companyId}` that the company's active members can read. */
export const MEMBER_COLLECTIONS = [
  'allocations',
  'contacts',
  'customerScores',
  'customers',
  'followupSteps',
  'invoices',
  'ledgerEntries',
  'notes',
  'notifications',
  'payments',
  'reminders',
  'singletons',
  'templates',
];

/** Every collection under `companies/{companyId}` that no client can read. */
export const SERVER_COMPANY_COLLECTIONS = [
  'batchReceipts',
  'dailyRuns',
  'importState',
  'notificationState',
  'pushReceipts',
  'redatingJobs',
  'reportCache',
  'requestReceipts',
  'secrets',
  'statementLinks',
  'writeLog',
];

/** Every top-level collection that no client can read. */
export const SERVER_ROOT_COLLECTIONS = [
  'channelPauses',
  'connectorDeadlines',
  'deletionJobs',
  'deviceTokens',
  'pairingCodes',
  'rateCounters',
  'signInChallenges',
];

/** Returns the path of every collection, for a database with the one company `companyId`. */
export function listCollectionPaths(companyId: string): string[] {
  const companyPaths = [...MEMBER_COLLECTIONS, ...SERVER_COMPANY_COLLECTIONS].map(
    (name) => `companies/${companyId}/${name}`,
  );
  return ['users', 'memberships', 'companies', ...SERVER_ROOT_COLLECTIONS, ...companyPaths];
}
