const INVITE_URL_PATTERN =
  /^[^?#]*\/d\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?![0-9a-z-])/i;

/** Returns the Drop id of https://<host>/d/<id> or pinpost://d/<id>, or null for another URL. */
export function parseInviteUrl(url: string): string | null {
  return INVITE_URL_PATTERN.exec(url)?.[1]?.toLowerCase() ?? null;
}
