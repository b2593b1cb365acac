import type { KeyValueStorage } from '../device';
import { ListStorage } from '../storage/ListStorage';
import {
  getStorageKeyPrefix,
  listStorageKeyPrefixes,
  type Account,
} from '../sync/account';
import { ReplicaStorage } from '../sync/ReplicaStorage';

/**
 * Erases the replicas that an expired session or an interrupted sign-out left, except that of keptAccount.
 * Queues stay. Never rejects.
 */
export async function eraseStaleReplicas(
  storage: KeyValueStorage,
  keptAccount?: Account,
): Promise<void> {
  const keptPrefix = keptAccount && getStorageKeyPrefix(keptAccount);
  try {
    for (const prefix of listStorageKeyPrefixes(await storage.getAllKeys())) {
      if (prefix !== keptPrefix) {
        await new ReplicaStorage(new ListStorage(storage, prefix)).erase();
      }
    }
  } catch {
    // A storage failure must not block a sign-in. The next one erases what is left.
  }
}
