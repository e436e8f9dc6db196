import { InvitationOffer } from '@/components/contacts/invitation-offer';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useApiQuery } from '@/hooks/use-api';
import type { ScreenProps } from '@/types/routes';

export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>) {
  const { token } = route.params;
  // Always refetched, because the invitation may have been used or revoked since it was cached.
  const query = useApiQuery('previewInvitation', { params: { token } }, { staleTime: 0 });
  return (
    <Screen>
      <QueryState query={query}>
        {({ inviterName }) => <InvitationOffer token={token} inviterName={inviterName} />}
      </QueryState>
    </Screen>
  );
}
