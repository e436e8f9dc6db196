import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { createStyleHook } from '@/hooks/use-styles';
import { layout } from '@/styles/primitives';
import { radii, sizes, spacing } from '@/styles/tokens';
import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Touchable } from './touchable';

interface PeriodHeaderProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (direction: -1 | 1) => void;
  onToday: () => void;
  onTitlePress?: () => void;
}

export function PeriodHeader({
  title,
  previousLabel,
  nextLabel,
  onStep,
  onToday,
  onTitlePress,
}: PeriodHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleText = (
    <AppText
      aria-live="polite"
      variant="heading"
      isCompact
      style={[layout.shrink, layout.centerText]}
    >
      {title}
    </AppText>
  );
  return (
    <View style={styles.header}>
      <Button
        variant="plain"
        isSmall
        label={t('common.today')}
        onPress={onToday}
        style={styles.today}
      />
      <IconButton isRaised icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} style={[styles.title, layout.center]}>
          {titleText}
          <Icon name="caret-down" size={14} />
        </Touchable>
      ) : (
        <View style={[styles.title, layout.center]}>{titleText}</View>
      )}
      <IconButton isRaised icon="chevron-forward" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  today: {
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    marginRight: spacing.xs,
  },
  title: { flex: 1, flexDirection: 'row', gap: spacing.xs, minHeight: sizes.touchTarget },
}));
