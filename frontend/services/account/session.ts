import { profileSchema, type Credentials } from '@pora/core/api';
import * as z from 'zod';
import type { Services } from '../services';
import { getAccountKeys, STORAGE_KEYS } from '../storage/keys';
import { listKeys, readStored, removeKeys, writeStored } from '../storage/storage';
import { createStore } from '../store';
import { openAccount, type Account } from './account';
import { queueRevocation, sendPendingRevocations } from './revocations';

const storedSessionSchema = z.object({ token: z.string(), userId: z.string() });

/** Opens and closes the signed-in account. Only a 401 or the user ends it, never a network error. */
export class Session {
  readonly account = createStore<Account | null>(null);

  constructor(private readonly services: Services) {}

  async restoreAccount(): Promise<void> {
    const { services } = this;
    void sendPendingRevocations(services);
    for (const condition of [services.isOnline, services.isForeground]) {
      condition.subscribe((isMet) => isMet && void sendPendingRevocations(services));
    }

    const stored = await this.readStoredSession();
    if (!stored) return;
    const profile = await readStored(
      services.storage,
      getAccountKeys(stored.userId).profile,
      profileSchema,
    );
    if (profile) return this.activateAccount({ token: stored.token, profile });

    // A token without its profile outlived a reinstall in the iOS keychain, or storage is corrupt.
    await this.revokeToken(stored.token);
    await this.forgetToken(stored.token);
  }

  async signIn(credentials: Credentials): Promise<void> {
    const { token, profile } = credentials;
    await writeStored(this.services.storage, getAccountKeys(profile.id).profile, profile);
    await writeStored(this.services.tokenStorage, STORAGE_KEYS.session, {
      token,
      userId: profile.id,
    });
    await this.activateAccount(credentials);
  }

  /** Removes all of the account's data from the device, unsent edits included. */
  async signOut(account: Account): Promise<void> {
    await this.revokeToken(account.token);
    await this.closeAccount(account, { keepEdits: false });
    this.services.pendingLink.clearUrl();
  }

  private async activateAccount(credentials: Credentials): Promise<void> {
    const handleUnauthorized = () => {
      const account = this.account.getValue();
      if (account?.token === credentials.token)
        void this.closeAccount(account, { keepEdits: true });
    };
    this.account.getValue()?.close();
    this.account.setValue(await openAccount(this.services, credentials, handleUnauthorized));
  }

  private async closeAccount(
    account: Account,
    { keepEdits }: { keepEdits: boolean },
  ): Promise<void> {
    const { storage, reminders } = this.services;
    account.close();
    this.account.setValue(null);
    await this.forgetToken(account.token);

    const { prefix, editPrefix } = getAccountKeys(account.profile.getValue().id);
    const keys = (await listKeys(storage, prefix)) ?? [];
    await removeKeys(storage, keepEdits ? keys.filter((key) => !key.startsWith(editPrefix)) : keys);
    await Promise.allSettled([reminders?.replaceReminders([]), account.push?.clearNotifications()]);
  }

  private readStoredSession() {
    return readStored(this.services.tokenStorage, STORAGE_KEYS.session, storedSessionSchema);
  }

  /** Leaves a different token alone: another browser tab has signed in since. */
  private async forgetToken(token: string): Promise<void> {
    if ((await this.readStoredSession())?.token !== token) return;
    await Promise.allSettled([this.services.tokenStorage.removeItem(STORAGE_KEYS.session)]);
  }

  private async revokeToken(token: string): Promise<void> {
    await queueRevocation(this.services, token);
    void sendPendingRevocations(this.services);
  }
}
