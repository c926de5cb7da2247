import type { Membership } from '../entities/membership';
import { MEMBERSHIPS_PATH } from './paths';
import type { Query } from './query';

/** Lists a company's active members and open invitations. */
export function createTeamQuery(companyId: string): Query<Membership> {
  return {
    path: MEMBERSHIPS_PATH,
    filters: [
      ['companyId', '==', companyId],
      ['status', 'in', ['Active', 'Invited']],
    ],
  };
}
