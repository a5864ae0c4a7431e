import type { ReactNode } from 'react';

import { Button, OnlineButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { formatDate } from '../../ui/format';
import { ListRow, RowPanel } from '../../ui/panel';
import { EmptyState, QueryView } from '../../ui/states';
import { formatClassName } from '../classes/format';
import { formatFiles } from './format';
import { usePlanDocumentsQuery } from './queries';

interface EarlierPlanDialogProps {
  onSelect: (documentId: string) => void;
  onDismiss: () => void;
}

export function EarlierPlanDialog({ onSelect, onDismiss }: EarlierPlanDialogProps): ReactNode {
  const query = usePlanDocumentsQuery();
  return (
    <Dialog
      title="Earlier plans"
      onDismiss={onDismiss}
      actions={<Button mode="text" label="Cancel" onPress={onDismiss} />}
    >
      <QueryView query={query}>
        {(documents) =>
          documents.length === 0 ? (
            <EmptyState
              icon="history"
              title="No earlier plans yet."
              hint="The plans that you submit appear here."
            />
          ) : (
            <RowPanel>
              {documents.map((document) => (
                <ListRow
                  key={document.id}
                  title={formatFiles(document.files, 'plan')}
                  description={`${formatClassName(document)} · ${formatDate(document.startAt)}`}
                  trailing={null}
                  onPress={() => onSelect(document.id)}
                />
              ))}
            </RowPanel>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <OnlineButton
          mode="text"
          label="Show older plans"
          isPending={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Dialog>
  );
}
