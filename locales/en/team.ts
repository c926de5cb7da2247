import type { TeamErrorReason } from '@chukta/core';

export const team = {
  title: 'Team',
  loadFailed: 'Couldn’t load your team',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  memberAndInvitedCount_one: '{{count}} member, {{invitedCount}} invited',
  memberAndInvitedCount_other: '{{count}} members, {{invitedCount}} invited',
  members: 'Members',
  invitations: 'Invited',
  ownRole: 'Owner · you',
  invitedAgo: '{{role}} · invited {{elapsed}}',
  member: 'Team member',
  invitation: 'Invitation',
  emptyTitle: 'Collect as a team',
  emptyMessage: 'Invite the people who chase payments, and your accountant. Each signs in with their own e-mail.',
  invite: 'Invite member',
  email: 'E-mail address',
  emailHint: 'They sign in with this address and see only this company.',
  role: 'Role',
  roleHints: {
    Collector: 'Sends reminders, edits customers and matches payments.',
    Viewer: 'Sees and exports the figures. Changes nothing.',
  },
  sendInvitation: 'Send invitation',
  invitationSent: 'Invitation sent to {{email}}.',
  resend: 'Send invitation again',
  roleChanged: {
    Collector: '{{email}} is now a Collector.',
    Viewer: '{{email}} is now a Viewer.',
  },
  removeMember: {
    action: 'Remove from team',
    title: 'Remove this member?',
    message: '{{email}} loses access to this company at once. The reminders they sent stay in the history.',
    keep: 'Keep member',
    done: '{{email}} was removed.',
  },
  cancelInvitation: {
    action: 'Cancel invitation',
    title: 'Cancel this invitation?',
    message: '{{email}} won’t get access to this company. You can invite them again later.',
    keep: 'Keep invitation',
    done: 'The invitation to {{email}} was cancelled.',
  },
};

export const teamErrors: Record<TeamErrorReason, string> = {
  'already-member': 'That person is already on your team.',
  'member-not-found': 'That member has just joined or left. Check the list and try again.',
  'owner-immutable': 'The Owner can’t be changed or removed.',
  'team-full': 'A team can have at most {{limit}} people, counting invitations.',
  'invitation-not-delivered':
    'We saved the invitation, but the e-mail didn’t go through. Check the address under Team.',
};
