import { type ReactNode, useState } from 'react';
import { Text } from 'react-native-paper';

import { useDependencies } from '../../dependencies';
import { Button, OnlineButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { TextInput } from '../../ui/form/text-field';
import { formatDate } from '../../ui/format';
import { QueryView } from '../../ui/states';
import { Notice } from '../../ui/status';
import {
  useCalendarFeedQuery,
  useCreateCalendarFeedMutation,
  useDeleteCalendarFeedMutation,
} from './queries';

export function CalendarFeedDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { sharer, toaster } = useDependencies();
  const query = useCalendarFeedQuery();
  const creation = useCreateCalendarFeedMutation();
  const deletion = useDeleteCalendarFeedMutation();
  const [url, setUrl] = useState<string>();
  const createdAt = query.data?.createdAt;

  function copyLink(text: string): Promise<void> {
    return sharer.copyText(text).then(
      () => toaster.showSuccess('Link copied'),
      () => toaster.showError("Couldn't copy. Select the link instead."),
    );
  }

  return (
    <Dialog
      title="Add to my calendar"
      onDismiss={onDismiss}
      actions={
        <>
          <Button mode="text" label="Close" onPress={onDismiss} />
          {url === undefined ? (
            query.data && (
              <OnlineButton
                mode="contained"
                label={createdAt ? 'Replace link' : 'Create link'}
                isPending={creation.isPending}
                onPress={() => creation.mutate({}, (feed) => setUrl(feed.url))}
              />
            )
          ) : (
            <Button mode="contained" icon="content-copy" label="Copy link" onPress={() => copyLink(url)} />
          )}
        </>
      }
    >
      <Text variant="bodyLarge">
        See your classes in Google Calendar, Outlook or Apple Calendar. Anyone who has your link can see your
        timetable, so keep it private.
      </Text>
      {url === undefined ? (
        <QueryView query={query}>
          {() =>
            createdAt && (
              <Notice
                tone="neutral"
                message={`Your link from ${formatDate(createdAt)} is on. If you replace it or turn it off, calendars that use it stop updating.`}
              />
            )
          }
        </QueryView>
      ) : (
        <TextInput
          label="Your link"
          hint="It is shown only now. In your calendar app, add a calendar “from URL” and paste it."
          value={url}
          selectTextOnFocus
          showSoftInputOnFocus={false}
          onChangeText={() => undefined}
        />
      )}
      {createdAt && (
        <OnlineButton
          isDestructive
          label="Turn off link"
          isPending={deletion.isPending}
          onPress={() => deletion.mutate({}, () => setUrl(undefined))}
        />
      )}
    </Dialog>
  );
}
