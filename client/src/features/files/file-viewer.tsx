import { DOCX_MIME_TYPE } from '@lesson-tracker/domain/rules/files';
import type { FileAccess, StoredFile } from '@lesson-tracker/domain/schemas/files';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFeatureFlag } from '../../data/feature-flags';
import { formatFileSize } from '../../ui/format';
import type { IconName } from '../../ui/icon';
import { EmptyState, QueryView } from '../../ui/states';
import { Notice } from '../../ui/status';
import { layout, useAppTheme } from '../../ui/theme';
import { DocxViewer } from './docx-viewer';
import { OpenOriginalButton } from './open-original-button';
import { PageViewer, type ViewerPage } from './page-viewer';
import { useFilesQuery } from './queries';

interface FileViewerProps {
  /** One PDF, one DOCX, or images in page order. */
  files: readonly StoredFile[];
  /** Names a single image, in place of its page number. Such an image opens whole, not fitted to the width. */
  label?: string;
}

function listPages(file: StoredFile, access: FileAccess | undefined): ViewerPage[] {
  return (
    access?.pageUrls.map((url, index) => ({ file, url, aspectRatio: access.pageAspectRatios[index] ?? 1 })) ??
    []
  );
}

function FileSummary({ file, icon, title }: { file: StoredFile; icon: IconName; title: string }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.summary}>
      <EmptyState
        icon={icon}
        title={title}
        hint={`${file.fileName} · ${formatFileSize(file.sizeBytes)}`}
        action={<OpenOriginalButton file={file} mode="outlined" />}
      />
    </ScrollView>
  );
}

/** Shows a document inline and fills its parent, which must have a height. */
export function FileViewer({ files, label }: FileViewerProps): ReactNode {
  const { colors } = useAppTheme();
  const query = useFilesQuery(files);
  const isDocxInline = useFeatureFlag('docx_inline_preview');
  const [firstFile] = files;

  function renderPreview(file: StoredFile, accesses: FileAccess[]): ReactNode {
    const isDocx = file.mimeType === DOCX_MIME_TYPE;
    const previewState = accesses[0]?.previewState;
    const pages = files.flatMap((pageFile, index) => listPages(pageFile, accesses[index]));
    if (isDocx && !isDocxInline)
      return <FileSummary file={file} icon="file-word-outline" title="Word document" />;
    if (previewState === 'pending' && pages.length === 0)
      return <FileSummary file={file} icon="timer-sand" title="Preparing the preview…" />;
    if (previewState === 'unavailable')
      return <FileSummary file={file} icon="file-alert-outline" title="Preview unavailable" />;
    if (isDocx) return <DocxViewer key={file.id} file={file} />;
    return (
      <>
        <PageViewer key={file.id} pages={pages} label={label} renewUrls={query.refetch} />
        {previewState === 'pending' && (
          <View style={styles.notice}>
            <Notice tone="info" message="Preparing the remaining pages…" />
          </View>
        )}
      </>
    );
  }

  return (
    <View style={[layout.fill, { backgroundColor: colors.surfaceVariant }]}>
      {firstFile && <QueryView query={query}>{(accesses) => renderPreview(firstFile, accesses)}</QueryView>}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1 }, notice: { padding: 8 } });
