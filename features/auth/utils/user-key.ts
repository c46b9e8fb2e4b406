/** Everything on the phone that belongs to a user lives under this prefix, to be wiped with them. */
export function userKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}
