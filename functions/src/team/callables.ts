export { changeMemberRole, removeMember } from './change-member';
export { inviteMember, resendInvitation } from './invite-member';
