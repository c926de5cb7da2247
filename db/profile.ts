import { getUserPath, type User } from '@chukta/core';

import { useEditableDocument } from './editable-document';
import type { Loadable } from './loadable';
import { useUserScope } from './user-scope';

/** Follows the signed-in user's profile. It is missing only once the account has been deleted. */
export function useProfile(): Loadable<User> & { isDeleted: boolean } {
  const profile = useEditableDocument(getUserPath(useUserScope().userId));
  return { ...profile, data: profile.data ?? undefined, isDeleted: profile.data === null };
}
