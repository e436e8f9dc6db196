import { hasMarks } from '@pora/core/availability';
import { addWeeks, getWeekStart } from '@pora/core/time';
import { useSyncExternalStore } from 'react';
import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import { useContacts } from '@/hooks/use-contacts';
import { useBadges } from '@/hooks/use-notices';
import { useDismissiblePrompt } from '@/hooks/use-preferences';
import { useProfile, useProfileEditor } from '@/hooks/use-profile';
import { useOpenTab, useStackNavigation } from '@/hooks/use-stack-navigation';
import { useToday } from '@/hooks/use-time';
import { useWeek } from '@/hooks/use-week';
import { translateZoneCity } from '@/locales';
import { NameForm } from '../settings/name-form';
import { AppText } from '../ui/app-text';
import { Banner } from '../ui/banner';
import { Card } from '../ui/card';

export function NamePrompt() {
  const { t } = useTranslation();
  const { hasCustomName } = useProfile();
  if (hasCustomName) return null;
  return (
    <Card>
      <AppText role="heading" variant="title">
        {t('dashboard.nameTitle')}
      </AppText>
      <NameForm />
    </Card>
  );
}

export function TimeZonePrompt() {
  const { t, locale } = useTranslation();
  const { isForeground, getDeviceTimeZone } = useRuntime();
  const { profile, updateProfile } = useProfileEditor();
  const timeZone =
    useSyncExternalStore(isForeground.subscribe, getDeviceTimeZone) ?? profile.timeZone;
  const { isDismissed, dismissPrompt } = useDismissiblePrompt(
    `zone:${timeZone}:${profile.timeZone}`,
  );
  if (timeZone === profile.timeZone || isDismissed) return null;

  const cities = {
    deviceCity: translateZoneCity(timeZone, locale),
    profileCity: translateZoneCity(profile.timeZone, locale),
  };
  return (
    <Banner
      icon="airplane"
      message={t('dashboard.zoneDiffers', cities)}
      actions={[
        { label: t('dashboard.switchZone'), onPress: () => updateProfile({ timeZone }) },
        { label: t('common.notNow'), variant: 'plain', onPress: dismissPrompt },
      ]}
    />
  );
}

export function InvitationsPrompt() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { pendingInvitationCount: count } = useBadges();
  if (count === 0) return null;
  return (
    <Banner
      icon="mail"
      message={t('dashboard.invitations', { count })}
      actions={[{ label: t('dashboard.review'), onPress: () => openTab({ screen: 'Contacts' }) }]}
    />
  );
}

export function NextWeekPrompt() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { week, isLoaded } = useWeek(addWeeks(getWeekStart(useToday()), 1));
  if (!isLoaded || hasMarks(week.slots)) return null;
  const openWeek = () => openTab({ screen: 'Availability', params: { week: week.weekStart } });
  return (
    <Banner
      tone="warning"
      icon="grid"
      message={t('dashboard.nudge')}
      actions={[{ label: t('dashboard.planNextWeek'), onPress: openWeek }]}
    />
  );
}

export function FirstContactPrompt() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: contacts } = useContacts();
  if (contacts?.length !== 0) return null;
  return (
    <Banner
      icon="people"
      message={t('contacts.empty')}
      actions={[
        { label: t('dashboard.inviteSomeone'), onPress: () => navigation.navigate('Invite') },
      ]}
    />
  );
}
