export type Permission = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getPermission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
}

/** Android reports "denied" while it can still prompt, so `canAskAgain` decides. */
export function toPermission(response: { granted: boolean; canAskAgain: boolean }): Permission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
