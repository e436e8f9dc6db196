import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/appearance-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { layout } from '@/styles/primitives';
import { tones, type Tone } from '@/styles/themes';
import { radii, spacing } from '@/styles/tokens';
import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  actions?: ButtonProps[];
}

export function Banner({ message, tone = 'info', icon, actions }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={layout.row}>
        <Icon
          name={icon ?? (tone === 'info' ? 'information-circle' : 'alert-circle')}
          color={foreground}
        />
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          variant="label"
          color={foreground}
          style={layout.fill}
        >
          {message}
        </AppText>
      </View>
      {actions && (
        <View style={layout.wrap}>
          {actions.map((action) => (
            <Button key={action.label} variant="secondary" isSmall {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.md, padding: spacing.md, gap: spacing.sm },
});
