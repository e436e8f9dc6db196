import { LIMITS, type Contact } from '@pora/core/api';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { spacing } from '@/styles/tokens';
import { ContactSearch, MIN_COUNT_FOR_SEARCH } from '../contacts/contact-search';
import { Avatar } from '../ui/avatar';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Touchable } from '../ui/touchable';

interface ParticipantPickerProps {
  contacts: Contact[];
  selectedIds: string[];
  error?: string;
  onChange: (selectedIds: string[]) => void;
}

export function ParticipantPicker({
  contacts,
  selectedIds,
  error,
  onChange,
}: ParticipantPickerProps) {
  const { t } = useTranslation();
  const label = t('scheduling.participants');
  const canSelectAll =
    contacts.length >= MIN_COUNT_FOR_SEARCH && contacts.length <= LIMITS.participantCount;

  function renderContact({ id, displayName }: Contact) {
    const isSelected = selectedIds.includes(id);
    const toggleContact = () =>
      onChange(
        isSelected ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id],
      );
    return (
      <Touchable key={id} role="checkbox" aria-checked={isSelected} onPress={toggleContact}>
        <ListRow
          title={displayName}
          leading={<Avatar name={displayName} />}
          trailing={
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={isSelected ? 'success' : 'controlBorder'}
              size={26}
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <Field
      label={selectedIds.length > 0 ? `${label} · ${selectedIds.length}` : label}
      error={error}
    >
      <View style={styles.list}>
        <ContactSearch contacts={contacts} pinnedIds={selectedIds} renderContact={renderContact} />
        {canSelectAll && (
          <Button
            variant="plain"
            isSmall
            label={t('scheduling.selectAll')}
            onPress={() => onChange(contacts.map(({ id }) => id))}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
