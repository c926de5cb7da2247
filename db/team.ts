import { createTeamQuery, type CallableRequest, type Membership, type teamApi } from '@chukta/core';
import { partition, sortBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import { callOnline, type CommandFields } from './commands';
import { useCompany } from './company-scope';
import { useLiveDocuments } from './live-reads';
import { mapLoadable, type Loadable } from './loadable';
import { useUserScope } from './user-scope';

export interface Team {
  members: Membership[];
  invitations: Membership[];
}

type TeamCommand = <Name extends keyof typeof teamApi>(name: Name, fields: CommandFields<Name>) => Promise<unknown>;

/** Follows the active company's team, oldest first. The rules let only its Owner read it. */
export function useTeam(): Loadable<Team> {
  return mapLoadable(useLiveDocuments(createTeamQuery(useCompany().companyId)), (memberships) => {
    const [members, invitations] = partition(sortBy(memberships, ['createdAt']), ({ status }) => status === 'Active');
    return { members, invitations };
  });
}

/** A team change never waits in the outbox: the Owner must know when access has ended. */
export function useTeamCommand(): TeamCommand {
  const { server } = useUserScope();
  const { companyId } = useCompany();
  return (name, fields) =>
    callOnline(server, name, { ...fields, companyId, requestId: randomUUID() } as CallableRequest<typeof name>);
}
