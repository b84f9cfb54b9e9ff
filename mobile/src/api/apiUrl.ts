/** Returns `apiUrl` without trailing slashes. Throws unless it is an https URL. */
export function requireHttpsUrl(apiUrl: string | undefined): string {
  if (!apiUrl || !/^https:\/\/[^\s/]+\S*$/.test(apiUrl)) {
    throw new Error(`API_URL must be an https:// URL, received "${apiUrl ?? ''}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}
