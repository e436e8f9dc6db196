import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useInvitationResponse } from '@/hooks/use-invitations';
import { layout } from '@/styles/primitives';
import { AppText } from '../ui/app-text';
import { Avatar } from '../ui/avatar';
import { Button } from '../ui/button';
import { Card } from '../ui/card';

interface InvitationOfferProps {
  token: string;
  inviterName: string;
}

export function InvitationOffer({ token, inviterName }: InvitationOfferProps) {
  const { t } = useTranslation();
  const { acceptance, refusal } = useInvitationResponse(token);
  return (
    <Card>
      <View style={layout.center}>
        <Avatar isLarge name={inviterName} />
      </View>
      <AppText role="heading" variant="title" style={layout.centerText}>
        {t('invitations.invitedBy', { name: inviterName })}
      </AppText>
      <AppText color="textMuted" style={layout.centerText}>
        {t('invitations.sharing')}
      </AppText>
      <Button
        label={t('invitations.accept')}
        isBusy={acceptance.isPending}
        onPress={acceptance.mutate}
      />
      <Button
        variant="secondary"
        label={t('invitations.decline')}
        isBusy={refusal.isPending}
        onPress={refusal.mutate}
      />
    </Card>
  );
}
