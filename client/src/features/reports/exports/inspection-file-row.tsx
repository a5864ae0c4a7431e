import type { InspectionFile } from '@lesson-tracker/domain/schemas/exports';
import type { ReactNode } from 'react';

import { OnlineButton } from '../../../ui/button';
import { formatDayAndTime, formatFileSize } from '../../../ui/format';
import { ProgressBar } from '../../../ui/progress-bar';
import { StatusChip } from '../../../ui/status';
import { SecondaryText } from '../../../ui/text';
import { joinDetails } from '../../classes/format';
import { formatDateRange } from '../../timetables/format';
import { ExportRow } from './export-row';
import { isUnfinished, useDeleteInspectionFileMutation, useInspectionFileDownloadMutation } from './queries';

function FileStatus({ file: { state, progressPercent, expiresAt } }: { file: InspectionFile }): ReactNode {
  switch (state) {
    case 'queued':
    case 'building':
      return (
        <>
          <SecondaryText>
            {state === 'queued' ? 'Waiting to start' : `${progressPercent}% done`}. You can leave this screen.
          </SecondaryText>
          <ProgressBar label="Inspection file progress" progress={progressPercent / 100} />
        </>
      );
    case 'ready':
      return <SecondaryText role="status">{`Ready until ${formatDayAndTime(expiresAt)}`}</SecondaryText>;
    case 'failed':
      return <StatusChip tone="danger" icon="alert-circle-outline" label="Failed. Build it again." />;
  }
}

export function InspectionFileRow({ file }: { file: InspectionFile }): ReactNode {
  const download = useInspectionFileDownloadMutation(file.id);
  const deletion = useDeleteInspectionFileMutation();
  return (
    <ExportRow
      icon="folder-zip-outline"
      title={joinDetails(file.teacherName ?? 'Whole school', file.subject)}
      description={joinDetails(
        formatDateRange(file),
        file.sizeBytes !== null && formatFileSize(file.sizeBytes),
      )}
      status={<FileStatus file={file} />}
    >
      {file.state === 'ready' && (
        <OnlineButton
          mode="contained-tonal"
          icon="tray-arrow-down"
          label="Download"
          isPending={download.isPending}
          onPress={() => download.mutate()}
        />
      )}
      <OnlineButton
        mode="text"
        label={isUnfinished(file) ? 'Cancel' : 'Delete'}
        isPending={deletion.isPending}
        onPress={() => deletion.mutate({ params: { id: file.id } })}
      />
    </ExportRow>
  );
}
