const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(?::\d{1,5})?)(\/[^\s?#]*)?$/i;

/**
 * Returns the base URL for a typed address, or null if it is malformed. The scheme defaults to https.
 * A device's queue is keyed by this URL, so case and trailing slashes must not tell two spellings apart.
 */
export function parseServerUrl(address: string): string | null {
  const match = ADDRESS_PATTERN.exec(address.trim());
  if (!match) {
    return null;
  }
  const [, scheme = 'https', host, path = ''] = match;
  return `${scheme}://${host}`.toLowerCase() + path.replace(/\/+$/, '');
}

/** Returns serverUrl as a user would type it. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
