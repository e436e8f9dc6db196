import { Image, StyleSheet, View } from 'react-native';
import logo from '@/assets/logo.png';
import { useTranslation } from '@/context/appearance-context';
import { layout } from '@/styles/primitives';
import { AppText } from '../ui/app-text';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <Image aria-hidden source={logo} style={styles.logo} />
      <AppText role="heading" variant="title" color="onBrand" isCompact>
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ logo: { width: 28, height: 28 } });
