import type { Invitation } from '@pora/core/api';
import { useState } from 'react';
import { EmailInvitationForm } from '@/components/contacts/email-invitation-form';
import { LinkInvitationForm } from '@/components/contacts/link-invitation-form';
import { useSentInvitationRows } from '@/components/contacts/use-invitation-rows';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { ScreenBar } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useTranslation } from '@/context/appearance-context';

export function InviteScreen() {
  const { t } = useTranslation();
  const [channel, setChannel] = useState<Invitation['channel']>('email');
  const { query, rows } = useSentInvitationRows(channel);
  const renderEmptyState = () =>
    channel === 'link' && <EmptyState icon="link" message={t('invitations.noLinks')} />;
  return (
    <>
      <ScreenBar>
        <SegmentedControl
          label={t('screens.Invite')}
          values={['email', 'link']}
          value={channel}
          getLabel={(value) => t(`invitations.${value}`)}
          onChange={setChannel}
        />
      </ScreenBar>
      <CardList
        rows={rows}
        header={channel === 'email' ? <EmailInvitationForm /> : <LinkInvitationForm />}
        placeholder={<QueryState query={query}>{renderEmptyState}</QueryState>}
      />
    </>
  );
}
