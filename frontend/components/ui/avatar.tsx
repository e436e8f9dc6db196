import { View } from 'react-native';
import { createStyleHook } from '@/hooks/use-styles';
import { layout } from '@/styles/primitives';
import { radii } from '@/styles/tokens';
import { AppText } from './app-text';

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.split(' ');
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

export function Avatar({ name, isLarge }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large, layout.center]}>
      <AppText variant={isLarge ? 'display' : 'label'} color="primary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  avatar: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
    borderWidth: 1,
    borderColor: colors.gridLine,
  },
  large: { width: 72, height: 72 },
}));
