/** Production entries pass the API address through here. No setting relaxes the check. */
export function requireHttpsOrigin(address: string | undefined): string {
  const origin = /^(https:\/\/[^\s/?#@]+)\/?$/i.exec(address?.trim() ?? '')?.[1];
  if (!origin)
    throw new Error(`The API address must be an https:// origin, got "${String(address)}"`);
  return origin.toLowerCase();
}
