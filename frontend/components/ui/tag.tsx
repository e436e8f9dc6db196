import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/appearance-context';
import { tones, type Tone } from '@/styles/themes';
import { radii, spacing } from '@/styles/tokens';
import { AppText } from './app-text';

interface TagProps {
  label: string;
  tone: Tone;
}

export function Tag({ label, tone }: TagProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[tones[tone].background] }]}>
      <AppText variant="caption" color={tones[tone].foreground} isCompact>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: radii.pill, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
