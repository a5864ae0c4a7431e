import type { ReportFilter } from '@lesson-tracker/domain/schemas/reports';
import type { ReactNode } from 'react';

import { useMember } from '../../../data/session-context';
import { OnlineButton } from '../../../ui/button';
import { RowPanel } from '../../../ui/panel';
import { Screen } from '../../../ui/screen';
import { LoadingState } from '../../../ui/states';
import { Notice } from '../../../ui/status';
import { useStaffQuery } from '../../schools/queries';
import { ReportFilterBar } from '../filter-bar';
import { createDateRange, formatReportRange } from '../ranges';
import { useReportFilter } from '../use-report-filter';
import { ExportRow } from './export-row';
import { InspectionFileRow } from './inspection-file-row';
import {
  type DocumentRouteName,
  useCreateInspectionFileMutation,
  useDocumentDownloadMutation,
  useInspectionFilesQuery,
} from './queries';

const DOCUMENT_FORMATS: Record<DocumentRouteName, { label: string; extension: string }> = {
  getSummaryWorkbook: { label: 'Excel', extension: 'xlsx' },
  getSummaryCsv: { label: 'CSV', extension: 'csv' },
  getRegister: { label: 'PDF', extension: 'pdf' },
};

interface DownloadButtonProps {
  routeName: DocumentRouteName;
  filter: ReportFilter;
  /** The start of the file name. */
  title: string;
  disabledReason?: string | null;
}

function DownloadButton({ routeName, filter, title, disabledReason }: DownloadButtonProps): ReactNode {
  const { label, extension } = DOCUMENT_FORMATS[routeName];
  const { startDate, endDate } = createDateRange(filter);
  const { mutate, isPending } = useDocumentDownloadMutation(
    routeName,
    filter,
    `${title} ${startDate} to ${endDate}.${extension}`,
  );
  return (
    <OnlineButton
      icon="tray-arrow-down"
      label={label}
      accessibilityLabel={`Download ${label}`}
      isPending={isPending}
      disabledReason={disabledReason}
      onPress={() => mutate()}
    />
  );
}

/** A separate component, since only an administrator can list the staff. */
function StaffRegisterButton({ filter }: { filter: ReportFilter }): ReactNode {
  const teacher = useStaffQuery().data?.find(({ id }) => id === filter.teacherId);
  return (
    <DownloadButton
      routeName="getRegister"
      filter={filter}
      title={teacher ? `Register ${teacher.displayName}` : 'Register'}
      disabledReason={filter.teacherId === undefined ? 'Choose a teacher above' : null}
    />
  );
}

function InspectionFiles({ filter }: { filter: ReportFilter }): ReactNode {
  const { data, error, refetch } = useInspectionFilesQuery();
  const { mutate, isPending } = useCreateInspectionFileMutation();
  return (
    <>
      <RowPanel>
        <ExportRow
          icon="clipboard-check-outline"
          title="Inspection file"
          description="A ZIP of registers, original plans and photos by teacher and week, with the records as CSV. It is kept for a day."
        >
          <OnlineButton
            mode="contained"
            label="Build inspection file"
            isPending={isPending}
            onPress={() => mutate({ body: filter })}
          />
        </ExportRow>
        {data?.items.map((file) => (
          <InspectionFileRow key={file.id} file={file} />
        ))}
      </RowPanel>
      {error && (
        <Notice
          tone="warning"
          message="Your inspection files could not be loaded."
          action={<OnlineButton mode="text" label="Retry" onPress={refetch} />}
        />
      )}
    </>
  );
}

function Documents({ filter }: { filter: ReportFilter }): ReactNode {
  const { role, displayName } = useMember();
  return (
    <RowPanel>
      <ExportRow icon="table" title="Summary" description="The figures of the Overview as a spreadsheet.">
        <DownloadButton routeName="getSummaryWorkbook" filter={filter} title="Summary" />
        <DownloadButton routeName="getSummaryCsv" filter={filter} title="Summary" />
      </ExportRow>
      <ExportRow
        icon="printer-outline"
        title="Register"
        description={`${role === 'admin' ? "One teacher's" : 'Your'} classes to print, with plan approvals, resources and evidence photos.`}
      >
        {role === 'admin' ? (
          <StaffRegisterButton filter={filter} />
        ) : (
          <DownloadButton routeName="getRegister" filter={filter} title={`Register ${displayName}`} />
        )}
      </ExportRow>
    </RowPanel>
  );
}

export function ExportsScreen(): ReactNode {
  const isAdmin = useMember().role === 'admin';
  const { filter: urlFilter, isLoaded } = useReportFilter();
  const filter = isAdmin ? urlFilter : { ...urlFilter, teacherId: undefined };
  return (
    <Screen title="Exports" subtitle={isLoaded ? formatReportRange(filter) : undefined}>
      {isLoaded ? (
        <>
          <ReportFilterBar filter={filter} />
          <InspectionFiles filter={filter} />
          <Documents filter={filter} />
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
