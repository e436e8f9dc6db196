import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/context/account-context';
import { useTranslation } from '@/context/appearance-context';
import { usePermission } from './use-permission';

const DEVICE_KEY = ['pushDevice'];

/** Keeps the server's push token for this sign-in current. It never prompts for permission. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const { api, push, queryClient } = useAccount();
  const { permission } = usePermission('push', push);
  const isGranted = permission === 'granted';

  useEffect(() => void push?.setChannelName(t('screens.Notices')), [push, t]);
  // The listener stores the token that it is given; fetching one here would fire it again.
  useEffect(
    () => push?.onDeviceChange((changed) => queryClient.setQueryData(DEVICE_KEY, changed)),
    [push, queryClient],
  );

  const { data: device } = useQuery({
    queryKey: DEVICE_KEY,
    queryFn: push && isGranted ? push.getDevice : skipToken,
    staleTime: Infinity,
  });
  useQuery({
    queryKey: ['registerDevice', isGranted, device],
    enabled: isGranted ? device !== undefined : permission !== undefined,
    staleTime: Infinity,
    gcTime: 0,
    async queryFn() {
      // Without permission a push would be dropped unseen; with no token the server emails instead.
      await (isGranted && device
        ? push?.registerDevice(device.token, device.platform)
        : api.unregisterDevice());
      return null;
    },
  });
}
