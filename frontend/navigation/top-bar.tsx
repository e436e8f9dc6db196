import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '@/components/app/wordmark';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { CountBadge } from '@/components/ui/count-badge';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { useTranslation } from '@/context/appearance-context';
import { useBadges } from '@/hooks/use-notices';
import { useProfile } from '@/hooks/use-profile';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { createStyleHook } from '@/hooks/use-styles';
import { layout } from '@/styles/primitives';
import { sizes, spacing } from '@/styles/tokens';

interface BarProps {
  left: ReactNode;
  right?: ReactNode;
  children: ReactNode;
}

function Bar({ left, right, children }: BarProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, height: top + sizes.topBar }]}>
      <View style={styles.side}>{left}</View>
      <View style={[layout.fill, layout.center]}>{children}</View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

export function HomeBar() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { displayName } = useProfile();
  const { unreadNoticeCount: count } = useBadges();
  const label = t('screens.Notices');
  return (
    <Bar
      left={
        <Touchable
          aria-label={t('screens.Settings')}
          onPress={() => navigation.navigate('Settings')}
          style={[layout.fill, layout.center]}
        >
          <Avatar name={displayName} />
        </Touchable>
      }
      right={
        <IconButton
          icon="notifications-outline"
          color="onBrand"
          label={count > 0 ? t('common.withCount', { label, count }) : label}
          onPress={() => navigation.navigate('Notices')}
        >
          <CountBadge count={count} />
        </IconButton>
      }
    >
      <Wordmark />
    </Bar>
  );
}

export function BackBar({ navigation, options }: NativeStackHeaderProps) {
  const { t } = useTranslation();
  return (
    <Bar
      left={
        <IconButton
          icon="arrow-back"
          color="onBrand"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <AppText role="heading" variant="title" color="onBrand" isCompact numberOfLines={1}>
        {options.title}
      </AppText>
    </Bar>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.brand,
  },
  side: { width: sizes.touchTarget, height: sizes.touchTarget },
}));
