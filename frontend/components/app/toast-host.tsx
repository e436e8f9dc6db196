import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { createStyleHook } from '@/hooks/use-styles';
import { layout } from '@/styles/primitives';
import { radii, sizes, spacing } from '@/styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

function ToastCard({ type, text1, text2, isVisible, onPress }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  // The library keeps a hidden toast mounted off screen, where a screen reader could still reach it.
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.container}>
      <Touchable onPress={onPress} style={[styles.card, layout.row]}>
        <Icon
          name={type === 'error' ? 'alert-circle' : 'information-circle'}
          color={type === 'error' ? 'danger' : 'primary'}
          size={24}
        />
        <View style={layout.fill}>
          <AppText variant="label">{text1}</AppText>
          {text2 ? (
            <AppText variant="detail" color="textMuted" numberOfLines={4}>
              {text2}
            </AppText>
          ) : null}
        </View>
      </Touchable>
    </View>
  );
}

const renderToast = (params: ToastConfigParams<unknown>) => <ToastCard {...params} />;
const TOAST_CONFIG = { info: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="info" config={TOAST_CONFIG} topOffset={insets.top + spacing.xs} />;
}

const useStyles = createStyleHook((colors) => ({
  // The side padding leaves the top bar's two buttons uncovered.
  container: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    paddingHorizontal: sizes.touchTarget + spacing.md,
    pointerEvents: 'box-none',
  },
  card: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    boxShadow: `0 6px 16px -6px ${colors.scrim}`,
  },
}));
