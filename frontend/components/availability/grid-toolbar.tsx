import type { Mark } from '@pora/core/availability';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { ZOOM_ROW_HEIGHTS } from '@/hooks/use-grid-viewport';
import { useSaveStatus } from '@/hooks/use-save-status';
import type { WeekEditor } from '@/hooks/use-week-editor';
import { layout } from '@/styles/primitives';
import { spacing } from '@/styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { RangeForm } from './range-form';

const STATUS_ICONS = {
  saved: { name: 'checkmark-circle', color: 'success' },
  saving: { name: 'sync', color: 'textMuted' },
  offline: { name: 'cloud-offline', color: 'warning' },
  retrying: { name: 'alert-circle', color: 'warning' },
  refused: { name: 'alert-circle', color: 'danger' },
  notStored: { name: 'alert-circle', color: 'danger' },
} as const;

function SaveIndicator() {
  const { t } = useTranslation();
  const status = useSaveStatus();
  const text = t(`availability.status.${status}`);
  useAnnouncement(status === 'saved' || status === 'saving' ? undefined : text);
  return (
    <View role="status" aria-live="polite" style={[layout.fill, styles.row, styles.indicator]}>
      <Icon {...STATUS_ICONS[status]} size={18} />
      <AppText variant="label" color={STATUS_ICONS[status].color} isCompact style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

interface GridToolbarProps {
  editor: WeekEditor;
  activeMark: Mark;
  zoomLevel: number;
  onZoomChange: (zoomLevel: number) => void;
}

export function GridToolbar({ editor, activeMark, zoomLevel, onZoomChange }: GridToolbarProps) {
  const { t } = useTranslation();
  const { showSheet } = useSheets();
  const nextZoomLevel = (zoomLevel + 1) % ZOOM_ROW_HEIGHTS.length;
  const openRangeForm = () =>
    showSheet(
      t('availability.markRange'),
      <RangeForm initialMark={activeMark} onSubmit={editor.applyEdit} />,
    );
  return (
    <View style={styles.row}>
      <SaveIndicator />
      <IconButton
        icon="arrow-undo-outline"
        label={t('availability.undo')}
        isDisabled={!editor.canUndo}
        onPress={editor.undoEdit}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('availability.redo')}
        isDisabled={!editor.canRedo}
        onPress={editor.redoEdit}
      />
      <IconButton
        icon={nextZoomLevel === 0 ? 'contract-outline' : 'expand-outline'}
        label={t(nextZoomLevel === 0 ? 'availability.zoomToFit' : 'availability.zoomIn')}
        onPress={() => onZoomChange(nextZoomLevel)}
      />
      <IconButton
        icon="create-outline"
        label={t('availability.markRange')}
        onPress={openRangeForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  indicator: { gap: spacing.xs, paddingLeft: spacing.xs },
});
