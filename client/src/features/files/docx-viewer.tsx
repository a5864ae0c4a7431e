import type { OmittedContent, StoredFile } from '@lesson-tracker/domain/schemas/files';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../dependencies';
import { QueryView } from '../../ui/states';
import { Notice } from '../../ui/status';
import { createDocxStyleSheet } from './docx-style-sheet';
import { useDocxPreviewQuery } from './queries';
import { ViewerToolbar } from './viewer-toolbar';

const OMITTED_CONTENT_LABELS: Record<OmittedContent, string> = {
  equations: 'equations',
  charts: 'charts',
  drawings: 'drawings',
  images: 'some pictures',
  objects: 'embedded files',
  headers: 'headers and footers',
  comments: 'comments',
};

export function DocxViewer({ file }: { file: StoredFile }): ReactNode {
  const { IsolatedHtmlView } = useDependencies();
  const [zoom, setZoom] = useState(1);
  return (
    <>
      <ViewerToolbar label={file.fileName} file={file} zoom={zoom} onZoom={setZoom} />
      <QueryView query={useDocxPreviewQuery(file.id)}>
        {({ html, omittedContent }) => (
          <>
            {omittedContent.length > 0 && (
              <View style={styles.notice}>
                <Notice
                  tone="info"
                  message={`Not shown here: ${omittedContent.map((kind) => OMITTED_CONTENT_LABELS[kind]).join(', ')}. Open the original to see them.`}
                />
              </View>
            )}
            <IsolatedHtmlView title={file.fileName} html={html} styleSheet={createDocxStyleSheet(zoom)} />
          </>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: 8 } });
