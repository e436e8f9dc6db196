import { useState, useSyncExternalStore } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Wordmark } from '@/components/app/wordmark';
import { SignInForm } from '@/components/auth/sign-in-form';
import { TimeZonePicker } from '@/components/settings/time-zone-picker';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import { createStyleHook } from '@/hooks/use-styles';
import { layout } from '@/styles/primitives';
import { spacing } from '@/styles/tokens';
import type { ScreenProps } from '@/types/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getDeviceTimeZone, pendingLink } = useRuntime();
  const [timeZone, setTimeZone] = useState(getDeviceTimeZone);
  const linkUrl = useSyncExternalStore(pendingLink.subscribe, pendingLink.getUrl);
  const hasInvitation = linkUrl?.includes('/invite/');
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Wordmark />
        <View style={layout.tightStack}>
          <AppText variant="display" color="onBrand">
            {t('signIn.tagline')}
          </AppText>
          <AppText color="onBrandMuted">{t('signIn.pitch')}</AppText>
        </View>
        <Card>
          {hasInvitation && <Banner icon="mail-open" message={t('signIn.invited')} />}
          {timeZone ? (
            <SignInForm timeZone={timeZone} />
          ) : (
            <>
              <AppText>{t('signIn.zoneNeeded')}</AppText>
              <TimeZonePicker onSelect={setTimeZone} />
            </>
          )}
          <View style={[layout.wrap, layout.center, styles.legalLinks]}>
            <Button
              variant="plain"
              isSmall
              label={t('screens.Privacy')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <Button
              variant="plain"
              isSmall
              label={t('screens.Terms')}
              onPress={() => navigation.navigate('Terms')}
            />
          </View>
        </Card>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    padding: spacing.lg,
    gap: spacing.xl,
  },
  legalLinks: { gap: 0 },
}));
