import { useRuntime } from '@/context/runtime-context';
import { useApiMutation, useApiQuery } from './use-api';

export function useCalendarLinks() {
  const { data } = useApiQuery('listCalendarLinks', {});
  return {
    googleLink: data?.items.find(({ source }) => source === 'google'),
    deviceLink: data?.items.find(({ source }) => source === 'device'),
  };
}

export function useConnectGoogle() {
  const { authorizeWithGoogle } = useRuntime();
  return useApiMutation({
    async mutationFn(api) {
      const grant = await authorizeWithGoogle('calendar');
      if (grant) await api.linkGoogleCalendar({ body: grant });
    },
    topics: ['calendars'],
  });
}
