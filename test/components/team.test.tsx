import { DomainError, getCompanyPath, getMembershipPath, getUserPath, type Membership } from '@chukta/core';
import { act, screen } from '@testing-library/react-native';

import type { FakeBackend } from '../fakes/app-backend';
import {
  advanceTime,
  COMPANY_ID,
  createBackend,
  enterText,
  pressControl,
  readStorage,
  renderApp,
} from '../support/render-app';

type Entry = [path: string, document: object | null];

function buildMembership(userId: string, fields: Partial<Membership> = {}): Entry {
  const { companyId = COMPANY_ID } = fields;
  const membership = {
    id: `${companyId}_${userId}`,
    companyId,
    userId,
    role: 'Viewer',
    status: 'Active',
    invitedEmail: `${userId}@example.com`,
    createdAt: '2027-01-08T06:00:01.000Z',
    ...fields,
  };
  return [getMembershipPath(companyId, userId), membership];
}

async function changeDocuments(backend: FakeBackend, entries: Entry[]) {
  act(() => backend.documents.setDocuments(entries));
  await advanceTime(500);
}

describe('Team', () => {
  let backend: FakeBackend;

  beforeEach(async () => {
    backend = createBackend();
    backend.documents.setDocuments([buildMembership('invitee', { status: 'Invited', userId: null })]);
    await renderApp(backend, '/settings/team');
  });

  it('resends an invitation', async () => {
    await pressControl(/^invitee@example.com/);
    await pressControl('Send invitation again');

    expect(backend.listRequests('resendInvitation')).toMatchObject([{ membershipId: 'company_invitee' }]);
  });

  it('cancels an invitation once that is confirmed', async () => {
    await pressControl(/^invitee@example.com/);
    await pressControl('Cancel invitation');
    await pressControl('Cancel invitation');

    expect(backend.listRequests('removeMember')).toMatchObject([{ membershipId: 'company_invitee' }]);
  });

  it('says that a role change needs a connection', async () => {
    await backend.setOnline(false);

    await pressControl(/^invitee@example.com/);
    await pressControl('Collector', 'radio');

    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  });

  it('keeps the typed address when an invitation is refused', async () => {
    backend.handlers.inviteMember = () => Promise.reject(new DomainError('already-member', 'refused by the test'));

    await pressControl('Invite member');
    await enterText('E-mail address', 'member@example.com');
    await pressControl('Send invitation');

    expect(screen.getByText('That person is already on your team.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('member@example.com')).toBeOnTheScreen();
  });
});

it.each(['/settings/team', '/settings/team/invite', '/companies/edit/company', '/companies/delete/company'])(
  'sends a Collector from %s to Home',
  async (url) => {
    await renderApp(createBackend({ role: 'Collector' }), url);

    expect(await screen.findByText('Total receivable')).toBeOnTheScreen();
  },
);

describe('an invitation to a signed-in user', () => {
  it('replaces Create company with Home', async () => {
    const backend = createBackend();
    backend.documents.setDocuments([[getMembershipPath(COMPANY_ID, 'user'), null]]);
    await renderApp(backend);
    await screen.findByText('Joining a team instead?');

    await changeDocuments(backend, [buildMembership('user')]);

    expect(await screen.findByText('Total receivable')).toBeOnTheScreen();
  });

  it('is announced without switching the open company', async () => {
    const backend = createBackend();
    await renderApp(backend);

    await changeDocuments(backend, [buildMembership('user', { companyId: 'second' })]);

    expect(screen.getByText('You’ve been added to another company.')).toBeOnTheScreen();
    expect(screen.getByText('Meridian Traders')).toBeOnTheScreen();
  });
});

describe('renaming a company offline', () => {
  let backend: FakeBackend;

  beforeEach(async () => {
    backend = createBackend();
    await renderApp(backend, '/companies');
    await backend.setOnline(false);
    await pressControl('Edit Meridian Traders');
    await enterText('Company name', 'Meridian Supplies');
    await pressControl('Save company');
  });

  it('shows the new name at once', async () => {
    expect(await screen.findByText('Meridian Supplies')).toBeOnTheScreen();
  });

  it('writes it when the connection returns', async () => {
    await backend.setOnline(true);
    await advanceTime(1000);

    expect(backend.listRequests('updateDocument')).toEqual([
      { path: getCompanyPath(COMPANY_ID), fields: { name: 'Meridian Supplies', taxId: null } },
    ]);
  });
});

it.each([
  ['Meridian', 0],
  ['meridian traders', 1],
])('after the name %j is typed, Delete company makes %i requests', async (typedName, expectedCount) => {
  const backend = createBackend();
  await renderApp(backend, '/companies/delete/company');

  await enterText('Type the company’s name to confirm', typedName);
  await pressControl('Delete company');

  expect(backend.listRequests('deleteCompany')).toHaveLength(expectedCount);
});

it('verifies a mobile user’s e-mail address with a code', async () => {
  const backend = createBackend();
  backend.documents.setDocuments([
    [getUserPath('user'), { id: 'user', name: '', email: null, phone: '+919876543210' }],
  ]);
  await renderApp(backend, '/settings/profile');

  await pressControl(/^Add your e-mail/);
  await enterText('E-mail address', 'Field@Example.com');
  await pressControl('Send code');
  await enterText('One-time code', '123456');

  expect(backend.listRequests('verifyEmail')).toEqual([{ email: 'field@example.com', code: '123456' }]);
});

describe('Delete account', () => {
  let backend: FakeBackend;

  beforeEach(async () => {
    backend = createBackend();
    await renderApp(backend, '/settings/delete-account');
  });

  it('lists the owned companies first', async () => {
    expect(await screen.findByText('Deleted with your account')).toBeOnTheScreen();
    expect(screen.getByText('Meridian Traders')).toBeOnTheScreen();
  });

  it('does not submit on the code’s last digit', async () => {
    await pressControl('Send code');
    await enterText('One-time code', '123456');

    expect(backend.listRequests('deleteAccount')).toEqual([]);
  });

  it('sends the code with the listed companies', async () => {
    await pressControl('Send code');
    await enterText('One-time code', '123456');
    await pressControl('Delete account');

    expect(backend.listRequests('deleteAccount')).toEqual([{ code: '123456', ownedCompanyIds: [COMPANY_ID] }]);
  });

  it('clears this device when it was done on another', async () => {
    await advanceTime(5000);

    await changeDocuments(backend, [
      [getUserPath('user'), null],
      [getMembershipPath(COMPANY_ID, 'user'), null],
    ]);

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(Object.keys(await readStorage()).join()).not.toContain('chukta/user/');
  });
});
