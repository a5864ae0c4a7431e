import type { ReactNode } from 'react';

import { useStore } from '../../data/store';
import { isQueued, type UploadEntry } from '../../data/upload-queue/upload-entry';
import type { QueueContents } from '../../data/upload-queue/upload-queue';
import { ListRow, RowPanel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState, LoadingState } from '../../ui/states';
import { useDestinations } from '../shell/destinations';
import { DiscardButton } from './entry-actions';
import { EntryRow } from './entry-row';
import { useUploadQueue } from './queue-context';

function RowSection({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  return (
    rows.length > 0 && (
      <Section title={title}>
        <RowPanel>{rows}</RowPanel>
      </Section>
    )
  );
}

function UploadSections({ entries, unreadableIds }: QueueContents): ReactNode {
  if (entries.length + unreadableIds.length === 0)
    return (
      <EmptyState
        icon="cloud-check-outline"
        title="Everything is sent."
        hint="Plans and photos wait here until they reach your school, even without a connection."
      />
    );
  const renderRows = (isIncluded: (entry: UploadEntry) => boolean): ReactNode[] =>
    entries.filter(isIncluded).map((entry) => <EntryRow key={entry.id} entry={entry} showsClass />);
  const unreadableRows = unreadableIds.map((id) => (
    <ListRow
      key={id}
      icon="file-question-outline"
      title="Saved by another version of the app"
      description="Update the app to send it. Its files are kept."
      trailing={<DiscardButton entryId={id} content="This item" isCompact />}
    />
  ));
  return (
    <>
      <RowSection
        title="Needs attention"
        rows={[...renderRows(({ refusal }) => refusal !== null), ...unreadableRows]}
      />
      <RowSection title="Sending" rows={renderRows(isQueued)} />
      <RowSection title="Drafts" rows={renderRows(({ stage }) => stage === 'draft')} />
    </>
  );
}

export function UploadsScreen(): ReactNode {
  const contents = useStore(useUploadQueue().contents);
  const isDestination = useDestinations().some(({ href }) => href === '/uploads');
  return (
    <Screen title="Uploads" navigation={isDestination ? 'none' : 'back'}>
      {contents ? <UploadSections {...contents} /> : <LoadingState />}
    </Screen>
  );
}
