import { defineCompanyCallable } from '../runtime/callable';
import { runCommand } from '../runtime/command';
import { getMembershipPathById } from './invitations';
import { requireMember } from './require-member';

export const changeMemberRole = defineCompanyCallable('changeMemberRole', 'administer', (request, context) =>
  runCommand(context, request, async (transaction) => {
    const { id } = await requireMember(transaction, request);
    transaction.updateDocument(getMembershipPathById(id), { role: request.role });
    return {};
  }),
);

export const removeMember = defineCompanyCallable('removeMember', 'administer', (request, context) =>
  runCommand(context, request, async (transaction) => {
    const { id, status } = await requireMember(transaction, request);
    if (status === 'Invited') transaction.deleteDocument(getMembershipPathById(id));
    else transaction.updateDocument(getMembershipPathById(id), { status: 'Removed' });
    return {};
  }),
);
