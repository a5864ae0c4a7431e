import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, useAppTheme } from '../../ui/theme';
import type { FileDropAreaProps } from './file-drop-area-props';

export function FileDropArea({ onFiles, isWholeScreen, style, children }: FileDropAreaProps): ReactNode {
  const { colors } = useAppTheme();
  const viewRef = useRef<View>(null);
  const [isDraggedOver, setIsDraggedOver] = useState(false);
  const isEnabled = useIsFocused() && onFiles !== undefined;

  const receiveFiles = useEffectEvent((event: Event, transfer: DataTransfer | null) => {
    setIsDraggedOver(false);
    if (!transfer?.files.length || event.defaultPrevented) return;
    event.preventDefault();
    onFiles?.(
      [...transfer.files].map((file) => ({ fileName: file.name, mimeType: file.type, content: file })),
    );
  });

  useEffect(() => {
    if (!isEnabled) return;
    const element = isWholeScreen ? document.body : (viewRef.current as unknown as HTMLElement);
    const controller = new AbortController();
    const options = { signal: controller.signal };

    function handleDragOver(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setIsDraggedOver(true);
    }

    function handlePaste(event: ClipboardEvent): void {
      if (isWholeScreen || element.matches(':hover, :has(:focus-visible)'))
        receiveFiles(event, event.clipboardData);
    }

    element.addEventListener('dragover', handleDragOver, options);
    element.addEventListener('dragleave', () => setIsDraggedOver(false), options);
    element.addEventListener('drop', (event) => receiveFiles(event, event.dataTransfer), options);
    document.addEventListener('paste', handlePaste, options);
    return () => controller.abort();
  }, [isEnabled, isWholeScreen]);

  return (
    <View ref={viewRef} style={style}>
      {children}
      {isDraggedOver && <View style={[styles.highlight, { borderColor: colors.primary }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderRadius: CORNER_RADIUS,
    pointerEvents: 'none',
  },
});
