export const OFFLINE_COOKIE_NAME = 'degchi_offline';

/** While the cookie is set, the preview's API proxy drops every connection. */
export function hasOfflineCookie(cookies: string): boolean {
  return cookies.includes(`${OFFLINE_COOKIE_NAME}=true`);
}
