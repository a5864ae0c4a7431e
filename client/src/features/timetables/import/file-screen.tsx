import { DomainError } from '@lesson-tracker/domain/errors';
import { timetableRoutes } from '@lesson-tracker/domain/routes/timetables';
import {
  TIMETABLE_TOO_LARGE_MESSAGE,
  type TimetableFile,
  timetableFileSchema,
} from '@lesson-tracker/domain/schemas/timetable-imports';
import { MAX_TIMETABLE_BYTES } from '@lesson-tracker/domain/schemas/timetable-slots';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getUserMessage } from '../../../data/errors';
import { useSession } from '../../../data/session-context';
import { useDependencies } from '../../../dependencies';
import { FormDialog } from '../../../ui/form/containers';
import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { Icon } from '../../../ui/icon';
import { ListRow, RowPanel } from '../../../ui/panel';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { useCreateImportMutation } from '../queries';
import { IMPORT_TITLE, StepButtons, StepIntroduction } from './step-screen';

const SOURCES = [
  {
    icon: 'file-table-outline',
    title: 'Excel or CSV',
    description: 'A list of lessons, a staff grid, or a grid for each teacher or day',
  },
  { icon: 'file-code-outline', title: 'aSc Timetables', description: 'The XML export' },
  {
    icon: 'file-code-outline',
    title: 'FET',
    description: 'The .fet file with its timetable, or the CSV export',
  },
  { icon: 'file-document-outline', title: 'Untis', description: 'The timetable export GPU001.TXT' },
] as const;

function PasteDialog({
  onSubmit,
  onDismiss,
}: {
  onSubmit: (file: TimetableFile) => Promise<void>;
  onDismiss: () => void;
}): ReactNode {
  const form = useForm({
    initialValues: { fileName: 'Pasted cells', encoding: 'utf8', content: '' },
    schema: timetableFileSchema,
    onSubmit,
  });
  return (
    <FormDialog
      title="Paste cells"
      subtitle="In your spreadsheet, select the timetable with its headings and copy it."
      form={form}
      submitLabel="Read cells"
      maxWidth={720}
      onDismiss={onDismiss}
    >
      <TextField
        form={form}
        name="content"
        label="Cells"
        multiline
        numberOfLines={8}
        autoFocus
        autoCorrect={false}
      />
    </FormDialog>
  );
}

export function FileScreen({ onFileRead }: { onFileRead: () => Promise<void> }): ReactNode {
  const { filePicker, fileOpener, toaster } = useDependencies();
  const { connection } = useSession();
  const { mutateAsync: createImport } = useCreateImportMutation();
  const [isPasting, setIsPasting] = useState(false);
  const sendFile = (body: TimetableFile): Promise<void> => createImport({ body }).then(onFileRead);

  const upload = useMutation({
    async mutationFn() {
      const [file] = await filePicker.pickDocuments();
      if (file === undefined) return;
      if (file.content.size > MAX_TIMETABLE_BYTES) {
        throw new DomainError('payload_too_large', { message: TIMETABLE_TOO_LARGE_MESSAGE });
      }
      await sendFile({
        fileName: file.fileName,
        encoding: 'base64',
        content: await filePicker.readBase64(file),
      });
    },
  });

  async function downloadTemplate(): Promise<void> {
    await fileOpener.openUrl({
      url: connection.serverUrl + timetableRoutes.getTimetableTemplate.path,
      fileName: 'timetable-template.csv',
      mimeType: 'text/csv',
      headers: await connection.getAuthHeaders(),
    });
  }

  return (
    <Screen
      title={IMPORT_TITLE}
      errorMessage={upload.error ? getUserMessage(upload.error) : undefined}
      footer={
        <StepButtons
          secondary={{ label: 'Paste cells', onPress: () => setIsPasting(true) }}
          primary={{ label: 'Choose file', isPending: upload.isPending, onPress: upload.mutate }}
        />
      }
    >
      <StepIntroduction
        heading="Start with the file you already have"
        hint="It fills every teacher's calendar for the term. You see a preview before anything changes."
      />
      <Section title="Files that work">
        <View>
          {SOURCES.map((source) => (
            <ListRow key={source.title} {...source} />
          ))}
        </View>
      </Section>
      <RowPanel>
        <ListRow
          title="Download the template"
          description="No file yet? Fill this in with any spreadsheet program."
          trailing={<Icon name="download-outline" />}
          onPress={() =>
            downloadTemplate().catch((error: unknown) => toaster.showError(getUserMessage(error)))
          }
        />
      </RowPanel>
      {isPasting && <PasteDialog onSubmit={sendFile} onDismiss={() => setIsPasting(false)} />}
    </Screen>
  );
}
