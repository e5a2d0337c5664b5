import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openLogEditor } from '@/components/shared/routes';
import { blockNextTap, IconButton, spacing } from '@/design-system';
import type { LogItem } from '@/domain/intake/day-log';
import { useEntryActions } from '@/hooks/use-entry-actions';

interface EntryButtonsProps {
  item: Pick<LogItem, 'id' | 'dayKey' | 'entries'>;
  description: string;
  editVerb?: 'Edit' | 'Move';
}

export function EntryButtons({
  item,
  description,
  editVerb = 'Edit',
}: EntryButtonsProps): ReactNode {
  const { deleteEntries } = useEntryActions();
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="edit"
        accessibleName={`${editVerb} ${description}`}
        onPress={() => openLogEditor(item.id, item.dayKey)}
      />
      <IconButton
        icon="delete"
        accessibleName={`Delete ${description}`}
        onPress={() => {
          blockNextTap();
          deleteEntries(item.entries, description);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginEnd: -spacing.sm } });
