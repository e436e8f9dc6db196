// "v1" is the storage format's version. Changing a stored shape requires a migration.
// expo-secure-store allows only letters, digits, ".", "-" and "_" in keys.
const PREFIX = 'pora.v1';

export const STORAGE_KEYS = {
  session: `${PREFIX}.session`,
  pendingRevocations: `${PREFIX}.revocations`,
  preferences: `${PREFIX}.preferences`,
};

export function getAccountKeys(userId: string) {
  const prefix = `${PREFIX}.account.${userId}.`;
  return {
    prefix,
    profile: `${prefix}profile`,
    queryCache: `${prefix}queries`,
    weekPrefix: `${prefix}week.`,
    editPrefix: `${prefix}edit.`,
  };
}
