import { createApi } from '@pora/core/api';
import * as z from 'zod';
import { isRefusal } from '../query/client';
import type { Services } from '../services';
import { STORAGE_KEYS } from '../storage/keys';
import { readStored, writeStored } from '../storage/storage';

// A sign-out also works offline, so its token waits here until the server has revoked it.

async function readPendingTokens({ tokenStorage }: Services): Promise<string[]> {
  return (
    (await readStored(tokenStorage, STORAGE_KEYS.pendingRevocations, z.array(z.string()))) ?? []
  );
}

export async function queueRevocation(services: Services, token: string): Promise<void> {
  const tokens = [...(await readPendingTokens(services)), token];
  await writeStored(services.tokenStorage, STORAGE_KEYS.pendingRevocations, tokens);
}

export async function sendPendingRevocations(services: Services): Promise<void> {
  for (const token of await readPendingTokens(services)) {
    const isRevoked = await createApi(services.createTransport(token))
      .signOut()
      .then(() => true, isRefusal);
    if (!isRevoked) return;
    const remainingTokens = (await readPendingTokens(services)).filter(
      (pending) => pending !== token,
    );
    await writeStored(services.tokenStorage, STORAGE_KEYS.pendingRevocations, remainingTokens);
  }
}
