import type { Invitation } from '@pora/core/api';
import { formatDate, getLocalDate } from '@pora/core/time';
import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import { useRevokeInvitation } from '@/hooks/use-invitations';
import { useProfile } from '@/hooks/use-profile';
import { showToast } from '@/services/toast';
import { layout } from '@/styles/primitives';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { ListRow } from '../ui/list-row';

interface InvitationRowProps {
  invitation: Invitation;
}

/** An invitation that I sent, by email or as a link. */
export function InvitationRow({
  invitation: { id, email, url, uses, maxUses, expiresAt },
}: InvitationRowProps) {
  const { t, locale } = useTranslation();
  const { shareText } = useRuntime();
  const { timeZone } = useProfile();
  const confirmRevocation = useRevokeInvitation(id);
  const expiry = t('invitations.expires', {
    date: formatDate(getLocalDate(Date.parse(expiresAt), timeZone), 'dayAndMonth', locale),
  });

  if (email !== null) {
    const revokeButton = (
      <IconButton
        icon="close-circle-outline"
        color="danger"
        label={t('invitations.revoke')}
        onPress={confirmRevocation}
      />
    );
    return <ListRow title={email} subtitle={expiry} trailing={revokeButton} />;
  }

  const usage =
    maxUses === null
      ? t('invitations.uses', { uses })
      : t('invitations.limitedUses', { uses, maxUses });
  const copyLink = () =>
    void setStringAsync(url).then((wasCopied) => wasCopied && showToast(t('invitations.copied')));
  return (
    <ListRow title={`${usage} · ${expiry}`}>
      <AppText variant="detail" color="textMuted" selectable>
        {url}
      </AppText>
      <View style={[layout.wrap, layout.rowActions]}>
        <Button
          isSmall
          variant="secondary"
          icon="copy-outline"
          label={t('invitations.copy')}
          onPress={copyLink}
        />
        {shareText && (
          <Button
            isSmall
            variant="secondary"
            icon="share-outline"
            label={t('invitations.share')}
            onPress={() => void shareText(t('invitations.shareMessage', { url }))}
          />
        )}
        <Button
          isSmall
          variant="danger"
          label={t('invitations.revoke')}
          onPress={confirmRevocation}
        />
      </View>
    </ListRow>
  );
}
