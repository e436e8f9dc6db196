import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes } from '@/types/routes';

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}

/** Returns a function that closes any stacked screens and shows a tab. */
export function useOpenTab() {
  const navigation = useStackNavigation();
  return (tab: StackRoutes['Tabs']) => navigation.navigate('Tabs', tab, { pop: true });
}
