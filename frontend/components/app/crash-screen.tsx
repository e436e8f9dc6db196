import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { layout } from '@/styles/primitives';
import { EmptyState } from '../ui/empty-state';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <View style={[layout.fill, layout.center]}>
      <EmptyState
        icon="bandage-outline"
        message={t('common.crashed')}
        action={{ label: t('common.goHome'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}
