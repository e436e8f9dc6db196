import { View } from 'react-native';
import { createStyleHook } from '@/hooks/use-styles';
import { layout } from '@/styles/primitives';
import { radii, spacing } from '@/styles/tokens';
import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, layout.center]}>
        <Icon name={icon} size={28} />
      </View>
      <AppText style={styles.message}>{message}</AppText>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  iconCircle: {
    width: 60,
    height: 60,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  message: { textAlign: 'center', maxWidth: 320 },
}));
