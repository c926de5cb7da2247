import {
  createTeamQuery,
  DomainError,
  getMembershipId,
  MAX_TEAM_SIZE,
  USERS_PATH,
  type Membership,
  type ParsedRequest,
} from '@chukta/core';

import { readCompanyState } from '../companies/company-state';
import { requireProfile } from '../profile/require-profile';
import { DeliveryError } from '../channels/delivery-error';
import { defineCompanyCallable, type UserContext } from '../runtime/callable';
import { runCommand, type Command } from '../runtime/command';
import type { Reader } from '../runtime/database';
import { createHashedId, createRandomId } from '../runtime/hashing';
import { requireHourlyCapacity } from '../runtime/rate-counter';
import { buildInvitationEmail } from './invitation-email';
import { getMembershipPathById } from './invitations';
import { requireMember } from './require-member';

/** For an Owner's companies together, resends included. */
const MAX_INVITATIONS_PER_HOUR = 20;

export const inviteMember = defineCompanyCallable('inviteMember', 'administer', async (request, context) => {
  await issueInvitation(context, request, (reader) => planMembership(reader, request, context.getNow()));
  return {};
});

export const resendInvitation = defineCompanyCallable('resendInvitation', 'administer', async (request, context) => {
  await issueInvitation(context, request, (reader) => requireMember(reader, request));
  return {};
});

/** The membership is Active at once when a user has already verified `email`. */
async function planMembership(
  reader: Reader,
  { companyId, email, role }: ParsedRequest<'inviteMember'>,
  now: Date,
): Promise<Membership> {
  const [user] = await reader.listDocuments({ path: USERS_PATH, filters: [['email', '==', email]] });
  const team = await reader.listDocuments(createTeamQuery(companyId));
  const id = getMembershipId(companyId, user?.id ?? createHashedId(email));
  const existing = team.find((membership) => membership.id === id);

  if (existing?.status === 'Active') throw new DomainError('already-member', `membership ${id} is already Active`);
  if (!existing && team.length >= MAX_TEAM_SIZE) {
    throw new DomainError('team-full', `the limit is ${MAX_TEAM_SIZE} members`, { limit: MAX_TEAM_SIZE });
  }
  const status = user ? 'Active' : 'Invited';
  return { id, companyId, userId: user?.id ?? null, role, status, invitedEmail: email, createdAt: now.toISOString() };
}

/** Stores the membership that `getMembership` returns and e-mails its invitee, once for each `requestId`. */
async function issueInvitation(
  context: UserContext,
  command: Command,
  getMembership: (reader: Reader) => Promise<Membership>,
): Promise<void> {
  const attemptId = createRandomId();
  const counterKey = `invitation/${context.userId}`;

  const receipt = await runCommand(context, command, async (transaction) => {
    const membership = await getMembership(transaction);
    const counter = await requireHourlyCapacity(transaction, counterKey, MAX_INVITATIONS_PER_HOUR, context.getNow());
    counter.incrementCount();
    transaction.setDocument(getMembershipPathById(membership.id), membership);
    return { attemptId, membershipId: membership.id };
  });
  // A repeated request gets the receipt of the first attempt.
  if (receipt.attemptId === attemptId) await sendInvitation(context, command.companyId, receipt.membershipId);
}

async function sendInvitation(context: UserContext, companyId: string, membershipId: string): Promise<void> {
  const { config, database, mailer, userId, getNow } = context;
  const [{ invitedEmail, role }, { company }, inviter] = await Promise.all([
    requireMember(database, { companyId, membershipId }),
    readCompanyState(database, companyId, getNow()),
    requireProfile(database, userId),
  ]);
  const invitation = { email: invitedEmail, role, companyName: company.name, inviter, appUrl: config.appUrl };

  try {
    await mailer.sendEmail(await buildInvitationEmail(invitation));
  } catch (error) {
    if (!(error instanceof DeliveryError)) throw error;
    throw new DomainError(
      'invitation-not-delivered',
      `membership ${membershipId} is stored; delivery failed with reason ${error.reason}`,
    );
  }
}
