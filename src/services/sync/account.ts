/** One user of one company on one server. */
export interface Account {
  serverUrl: string;
  companyId: string;
  userId: string;
}

const STORAGE_FORMAT_VERSION = 1;

/** Each account has its own keys, so one user's queue is never sent as another's. */
export function getStorageKeyPrefix({
  serverUrl,
  companyId,
  userId,
}: Account): string {
  return `v${STORAGE_FORMAT_VERSION}/${encodeURIComponent(serverUrl)}/${companyId}/${userId}/`;
}

/** Returns the key prefixes of the accounts that own any of storageKeys. */
export function listStorageKeyPrefixes(storageKeys: string[]): string[] {
  const pattern = new RegExp(`^v${STORAGE_FORMAT_VERSION}/([^/]+/){3}`);
  return [...new Set(storageKeys.flatMap(key => pattern.exec(key)?.[0] ?? []))];
}
