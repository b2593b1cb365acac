import { buildUpdate } from '../../../services/sync';
import { useCurrentUser, useSaveChanges } from '../../../shared/hooks';
import type { User } from '../../../types';

type ProfileValues = Partial<
  Pick<User, 'name' | 'language' | 'digest_enabled'>
>;

/** Returns a function that edits the signed-in user, and resolves to whether the edit was queued. */
export function useUpdateProfile(): (
  values: ProfileValues,
) => Promise<boolean> {
  const user = useCurrentUser();
  const saveChanges = useSaveChanges();
  return values => saveChanges([buildUpdate('users', user, values)]);
}
