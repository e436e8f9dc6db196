import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useTranslation } from '@/context/appearance-context';
import { useIsKeyboardVisible } from '@/hooks/use-keyboard-visibility';
import { useBadges } from '@/hooks/use-notices';
import { createStyleHook } from '@/hooks/use-styles';
import { layout } from '@/styles/primitives';
import { radii, sizes, spacing } from '@/styles/tokens';
import type { TabRoutes } from '@/types/routes';

const TAB_ICONS = {
  Dashboard: 'home',
  Calendar: 'calendar',
  Availability: 'grid',
  Meetings: 'chatbubbles',
  Contacts: 'people',
} as const;
const NARROW_WIDTH = 360;

interface TabBarProps extends BottomTabBarProps {
  isRail: boolean;
}

/** A floating pill, or a side rail on wide screens. It takes layout space, so it covers nothing. */
export function TabBar({ state, navigation, insets, isRail }: TabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const badges = useBadges();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible && !isRail) return null;

  const counts: Partial<Record<string, number>> = {
    Meetings: badges.awaitingResponseCount,
    Contacts: badges.pendingInvitationCount,
  };
  const margin = width < NARROW_WIDTH ? spacing.sm : spacing.xl;
  const pillMargins = { marginHorizontal: margin, marginBottom: Math.max(insets.bottom, margin) };
  return (
    <View role="tablist" style={isRail ? styles.rail : [styles.pill, pillMargins]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isActive = index === state.index;
        const label = t(`screens.${name}`);
        const count = counts[name] ?? 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            aria-label={count > 0 ? t('common.withCount', { label, count }) : label}
            onPress={() => navigation.navigate(name, route.params)}
            style={[
              isRail ? styles.railTab : styles.pillTab,
              layout.center,
              isActive && styles.activeTab,
            ]}
          >
            <Icon
              name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              color={isActive ? 'onBrandAccent' : 'onBrandMuted'}
              size={22}
            />
            <AppText
              variant={isRail ? 'caption' : 'tab'}
              color={isActive ? 'onBrand' : 'onBrandMuted'}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {label}
            </AppText>
            <CountBadge count={count} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  pill: {
    flexDirection: 'row',
    height: sizes.tabBar,
    marginTop: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
    boxShadow: `0 6px 14px -6px ${colors.scrim}`,
  },
  pillTab: { flexGrow: 1, minWidth: sizes.touchTarget, borderRadius: radii.pill },
  rail: { padding: spacing.sm, gap: spacing.sm, backgroundColor: colors.brand },
  railTab: { width: 84, height: sizes.tabBar, gap: spacing.xxs, borderRadius: radii.md },
  activeTab: { backgroundColor: colors.brandRaised },
}));
