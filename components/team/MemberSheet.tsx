import type { MemberRole, Membership } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useTeamCommand } from '@/db/team';
import { useAction } from '@/hooks/use-action';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/store/toast';

import { RolePicker } from './RolePicker';

export function MemberSheet({ membership, onClose }: { membership: Membership; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const sendCommand = useTeamCommand();
  const [requestedRole, setRequestedRole] = useState(membership.role);
  const membershipId = membership.id;
  const email = membership.invitedEmail ?? '';
  const isInvited = membership.status === 'Invited';
  const removalKey = isInvited ? 'team.cancelInvitation' : 'team.removeMember';

  function closeWithToast(message: string): void {
    onClose();
    showToast(message);
  }

  const changeRole = useAction(async (role: MemberRole) => {
    setRequestedRole(role);
    if (role === membership.role) return;
    await sendCommand('changeMemberRole', { membershipId, role });
    closeWithToast(t(`team.roleChanged.${role}`, { email }));
  }, 'inline');

  const resend = useAction(async () => {
    await sendCommand('resendInvitation', { membershipId });
    closeWithToast(t('team.invitationSent', { email }));
  }, 'inline');

  const remove = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`${removalKey}.title`),
      message: t(`${removalKey}.message`, { email }),
      confirmLabel: t(`${removalKey}.action`),
      cancelLabel: t(`${removalKey}.keep`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendCommand('removeMember', { membershipId });
    closeWithToast(t(`${removalKey}.done`, { email }));
  }, 'inline');

  return (
    <Sheet title={t(isInvited ? 'team.invitation' : 'team.member')} subtitle={email} onClose={onClose}>
      <RolePicker value={changeRole.isRunning ? requestedRole : membership.role} onChange={changeRole.start} />
      <ErrorText message={changeRole.errorMessage ?? resend.errorMessage ?? remove.errorMessage} />
      <Column gap="sm">
        {isInvited && (
          <Button
            variant="soft"
            icon="mail"
            label={t('team.resend')}
            onPress={resend.start}
            isLoading={resend.isRunning}
          />
        )}
        <Button
          variant="danger"
          icon="user-x"
          label={t(`${removalKey}.action`)}
          onPress={remove.start}
          isLoading={remove.isRunning}
        />
      </Column>
    </Sheet>
  );
}
