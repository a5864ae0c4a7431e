import type { Holiday, HolidayRemoval, Term } from '@lesson-tracker/domain/schemas/terms';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../data/session-context';
import { useNow } from '../../data/use-now';
import { useDependencies } from '../../dependencies';
import { Button, IconButton, OnlineButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { formatDateValue } from '../../ui/form/date-time-value';
import { ListRow, RowPanel } from '../../ui/panel';
import { useConfirm } from '../../ui/prompt';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { QueryView } from '../../ui/states';
import { StatusChip } from '../../ui/status';
import { formatClassCount } from '../classes/format';
import { formatDateRange } from './format';
import { OverlapList } from './overlap-list';
import { useDeleteHolidayMutation, useHolidaysQuery, useTermsQuery } from './queries';
import { HolidayDialog, TermDialog } from './term-dialogs';

type ListRowProps = ComponentProps<typeof ListRow>;

interface DateRangeListProps<Item> {
  items: Item[];
  emptyRow: ListRowProps;
  getRowProps: (item: Item) => Partial<ListRowProps>;
  addLabel: string;
  onAdd: () => void;
}

function DateRangeList<Item extends Term | Holiday>({
  items,
  emptyRow,
  getRowProps,
  addLabel,
  onAdd,
}: DateRangeListProps<Item>): ReactNode {
  return (
    <>
      <RowPanel>
        {items.length === 0 && <ListRow {...emptyRow} />}
        {items.map((item) => (
          <ListRow
            key={item.id}
            title={item.name}
            description={formatDateRange(item)}
            {...getRowProps(item)}
          />
        ))}
      </RowPanel>
      <OnlineButton icon="plus" label={addLabel} style={styles.addButton} onPress={onAdd} />
    </>
  );
}

function TermSection({ terms }: { terms: Term[] }): ReactNode {
  const today = formatDateValue(useNow());
  const [dialog, setDialog] = useState<{ term: Term | null }>();
  return (
    <Section title="Terms">
      <DateRangeList
        items={terms}
        emptyRow={{
          icon: 'calendar-range-outline',
          title: 'No terms yet',
          description: 'Add one here, or while you import a timetable.',
        }}
        getRowProps={(term) => ({
          onPress: () => setDialog({ term }),
          children: term.startDate <= today && today <= term.endDate && (
            <StatusChip tone="info" icon="calendar-today" label="Current term" />
          ),
        })}
        addLabel="Add term"
        onAdd={() => setDialog({ term: null })}
      />
      {dialog && <TermDialog term={dialog.term} onDismiss={() => setDialog(undefined)} />}
    </Section>
  );
}

function HolidaySection({ holidays }: { holidays: Holiday[] }): ReactNode {
  const { toaster } = useDependencies();
  const confirmAction = useConfirm();
  const { isPending, mutate } = useDeleteHolidayMutation();
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);
  const [partialRemoval, setPartialRemoval] = useState<HolidayRemoval>();
  const closeReport = (): void => setPartialRemoval(undefined);

  async function removeHoliday({ id, name }: Holiday): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${name}?`,
      message: 'The classes that it cancelled take place again, and their resource requests reopen.',
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    mutate({ params: { id } }, (removal) => {
      if (removal.overlaps.length > 0) setPartialRemoval(removal);
      else toaster.showSuccess(`Holiday removed, ${formatClassCount(removal.restoredClassCount)} restored`);
    });
  }

  return (
    <Section title="Holidays">
      <DateRangeList
        items={holidays}
        emptyRow={{
          icon: 'calendar-remove-outline',
          title: 'No holidays yet',
          description: 'A holiday cancels its classes, so no plan is due for them.',
        }}
        getRowProps={(holiday) => ({
          trailing: (
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${holiday.name}`}
              disabled={isPending || !isOnline}
              onPress={() => removeHoliday(holiday)}
            />
          ),
        })}
        addLabel="Add holiday"
        onAdd={() => setIsAdding(true)}
      />
      {isAdding && <HolidayDialog onDismiss={() => setIsAdding(false)} />}
      {partialRemoval && (
        <Dialog
          title={`${formatClassCount(partialRemoval.restoredClassCount)} restored`}
          subtitle={`Still cancelled, because the teacher now has another class then: ${formatClassCount(partialRemoval.overlaps.length)}.`}
          onDismiss={closeReport}
          actions={<Button mode="contained" label="Done" onPress={closeReport} />}
        >
          <OverlapList overlaps={partialRemoval.overlaps} />
        </Dialog>
      )}
    </Section>
  );
}

export function TermsScreen(): ReactNode {
  return (
    <Screen title="Terms and holidays">
      <QueryView query={useTermsQuery()}>{({ items }) => <TermSection terms={items} />}</QueryView>
      <QueryView query={useHolidaysQuery()}>{({ items }) => <HolidaySection holidays={items} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: 'flex-start' } });
