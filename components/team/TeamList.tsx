import { getSignUpIdentifier, type Membership } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StatusView } from '@/components/ui/StatusView';
import { useProfile } from '@/db/profile';
import type { Team } from '@/db/team';
import { useElapsedText } from '@/hooks/use-elapsed-text';

import { MemberSheet } from './MemberSheet';

export function TeamList({ team: { members, invitations } }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const memberships = [...members, ...invitations];
  const selected = memberships.find(({ id }) => id === selectedId);

  return (
    <>
      <MemberSection title={t('team.members')} memberships={members} onSelect={setSelectedId} />
      <MemberSection title={t('team.invitations')} memberships={invitations} onSelect={setSelectedId} />
      {memberships.length === 1 && (
        <StatusView icon="users" title={t('team.emptyTitle')} message={t('team.emptyMessage')} />
      )}
      {selected && <MemberSheet membership={selected} onClose={() => setSelectedId(null)} />}
    </>
  );
}

interface MemberSectionProps {
  title: string;
  memberships: Membership[];
  onSelect: (membershipId: string) => void;
}

function MemberSection({ title, memberships, onSelect }: MemberSectionProps): ReactNode {
  if (memberships.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowCard>
        {memberships.map((membership) => (
          <MemberRow key={membership.id} membership={membership} onPress={() => onSelect(membership.id)} />
        ))}
      </RowCard>
    </>
  );
}

function MemberRow({ membership, onPress }: { membership: Membership; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const elapsed = useElapsedText(membership.createdAt);
  const role = t(`companies.roles.${membership.role}`);
  const title = membership.invitedEmail;
  const isInvited = membership.status === 'Invited';
  if (!title) return <OwnerRow />;

  return (
    <ListRow
      leading={isInvited ? <IconTile isRound icon="clock" tone="warning" /> : <Avatar name={title} />}
      title={title}
      subtitle={isInvited ? t('team.invitedAgo', { role, elapsed }) : role}
      onPress={onPress}
    />
  );
}

/** Only the Owner sees the team, so this is the signed-in user. */
function OwnerRow(): ReactNode {
  const { t } = useTranslation();
  const user = useProfile().data;
  const title = user ? user.name || getSignUpIdentifier(user) : t('common.loading');
  return <ListRow leading={<Avatar name={title} />} title={title} subtitle={t('team.ownRole')} />;
}
