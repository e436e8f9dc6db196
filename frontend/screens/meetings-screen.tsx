import { useState } from 'react';
import { ActiveMeetings } from '@/components/meetings/active-meetings';
import { FilteredHistory } from '@/components/meetings/filtered-history';
import { FloatingButton } from '@/components/ui/floating-button';
import { ScreenBar } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useTranslation } from '@/context/appearance-context';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

export function MeetingsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [view, setView] = useState<'active' | 'history'>('active');
  return (
    <>
      <ScreenBar>
        <SegmentedControl
          label={t('screens.Meetings')}
          values={['active', 'history']}
          value={view}
          getLabel={(value) => t(`meetings.${value}`)}
          onChange={setView}
        />
      </ScreenBar>
      {view === 'active' ? <ActiveMeetings /> : <FilteredHistory />}
      <FloatingButton
        label={t('screens.NewMeeting')}
        onPress={() => navigation.navigate('NewMeeting')}
      />
    </>
  );
}
