import { type BulkResult, MAX_BULK_ITEM_COUNT } from '@lesson-tracker/domain/schemas/common';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button, IconButton } from './button';
import { Dialog } from './dialog';
import { SecondaryText } from './text';
import { layout, useAppTheme } from './theme';

export interface Selection {
  selectedIds: ReadonlySet<string>;
  setSelected: (ids: readonly string[], isSelected: boolean) => void;
}

/** Holds a selection that fits one bulk action. An id that leaves `selectableIds` is no longer selected. */
export function useSelection(selectableIds: readonly string[]): Selection {
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  return {
    selectedIds: new Set(selectableIds.filter((id) => chosenIds.has(id)).slice(0, MAX_BULK_ITEM_COUNT)),
    setSelected: (ids, isSelected) =>
      setChosenIds(
        (previousIds) =>
          new Set(isSelected ? [...previousIds, ...ids] : [...previousIds].filter((id) => !ids.includes(id))),
      ),
  };
}

/** Shows the actions on a selection below its list, while it is not empty. */
export function SelectionBar({
  selection,
  children,
}: {
  selection: Selection;
  children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  const { selectedIds, setSelected } = selection;
  if (selectedIds.size === 0) return null;
  return (
    <View
      role="toolbar"
      aria-label="Selection"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <View style={styles.summary}>
        <IconButton
          icon="close"
          label="Clear selection"
          onPress={() => setSelected([...selectedIds], false)}
        />
        <Text role="status" variant="titleSmall" style={layout.tabularFigures}>
          {selectedIds.size} selected
        </Text>
      </View>
      {children}
    </View>
  );
}

export interface BulkReport extends BulkResult {
  /** The items' names when the action was sent, since a failed item often leaves the list. */
  labelsById: ReadonlyMap<string, string>;
}

export function BulkFailureDialog({
  report,
  onDismiss,
}: {
  report: BulkReport;
  onDismiss: () => void;
}): ReactNode {
  const { appliedIds, failures, labelsById } = report;
  return (
    <Dialog
      title={`${failures.length} of ${failures.length + appliedIds.length} not changed`}
      onDismiss={onDismiss}
      actions={<Button mode="contained" label="OK" onPress={onDismiss} />}
    >
      {failures.map(({ id, message }) => (
        <View key={id}>
          <Text variant="bodyLarge">{labelsById.get(id)}</Text>
          <SecondaryText>{message}</SecondaryText>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 8,
    paddingLeft: 4,
    paddingRight: 12,
    borderTopWidth: 1,
  },
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
});
