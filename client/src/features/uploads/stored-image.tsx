import { DOCX_MIME_TYPE, isImageMimeType, PDF_MIME_TYPE } from '@lesson-tracker/domain/rules/files';
import { type ReactNode, useEffect, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { EntryFile } from '../../data/upload-queue/upload-entry';
import { useDependencies } from '../../dependencies';
import { Icon, type IconName } from '../../ui/icon';
import { useAppTheme } from '../../ui/theme';
import { useUploadQueue } from './queue-context';

const DOCUMENT_ICONS: Partial<Record<string, IconName>> = {
  [PDF_MIME_TYPE]: 'file-pdf-box',
  [DOCX_MIME_TYPE]: 'file-word-box',
};

function useImageUri(entryId: string, fileId: string | undefined): string | undefined {
  const { storage } = useUploadQueue();
  const { images } = useDependencies();
  const [image, setImage] = useState<{ fileId: string; uri: string | undefined }>();
  useEffect(() => {
    if (fileId === undefined) return;
    const uriPromise = storage.readFile(entryId, fileId).then(
      (content) => content && images.createImageUri(content),
      () => undefined,
    );
    void uriPromise.then((uri) => setImage({ fileId, uri }));
    return () => void uriPromise.then((uri) => uri !== undefined && images.releaseImageUri(uri));
  }, [storage, images, entryId, fileId]);
  return image?.fileId === fileId ? image?.uri : undefined;
}

interface StoredImageProps {
  entryId: string;
  /** Undefined for a reused plan. */
  file: EntryFile | undefined;
  resizeMode?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

/** Shows a queued photo, over the icon that stays visible for a document or an image that cannot be decoded. */
export function StoredImage({ entryId, file, resizeMode = 'cover', style }: StoredImageProps): ReactNode {
  const { colors } = useAppTheme();
  const uri = useImageUri(entryId, file && isImageMimeType(file.mimeType) ? file.id : undefined);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
        style,
      ]}
    >
      <Icon name={file ? (DOCUMENT_ICONS[file.mimeType] ?? 'image-outline') : 'history'} size={28} />
      {uri !== undefined && (
        <Image source={{ uri }} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 4,
    overflow: 'hidden',
  },
});
