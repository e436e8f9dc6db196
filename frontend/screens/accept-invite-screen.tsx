import { InvitationOffer } from '@/components/contacts/invitation-offer';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useApiQuery } from '@/hooks/use-api';
import type { ScreenProps } from '@/types/routes';

export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>) {
  const { token } = route.params;
  // A cached preview would offer an invitation that has since been used or revoked.
  const query = useApiQuery('previewInvitation', { params: { token } }, { gcTime: 0 });
  return (
    <Screen>
      <QueryState query={query}>
        {({ inviterName }) => <InvitationOffer token={token} inviterName={inviterName} />}
      </QueryState>
    </Screen>
  );
}
