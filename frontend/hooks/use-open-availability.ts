import { addDays, getWeekStart } from '@pora/core/time';
import { useOpenTab } from './use-stack-navigation';
import { useToday } from './use-time';

const MIN_REMAINING_DAYS = 3;

/** Opens the grid on this week, or from Friday on the next one, since little is left to paint. */
export function useOpenAvailability() {
  const openTab = useOpenTab();
  const week = getWeekStart(addDays(useToday(), MIN_REMAINING_DAYS));
  return () => openTab({ screen: 'Availability', params: { week } });
}
