import type { StoredFile } from '@lesson-tracker/domain/schemas/files';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/button';
import { SecondaryText } from '../../ui/text';
import { layout, useAppTheme, useIsWide } from '../../ui/theme';
import { OpenOriginalButton } from './open-original-button';
import { MAX_ZOOM, MIN_ZOOM } from './page-layout';

const ZOOM_STEPS = [MIN_ZOOM, 0.75, 1, 1.5, 2, 3, MAX_ZOOM];

interface ViewerToolbarProps {
  label: string;
  file: StoredFile;
  zoom: number;
  onZoom: (zoom: number) => void;
  onRotate?: () => void;
}

export function ViewerToolbar({ label, file, zoom, onZoom, onRotate }: ViewerToolbarProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <SecondaryText numberOfLines={2} style={[layout.fill, layout.tabularFigures]}>
        {label}
      </SecondaryText>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        disabled={zoom <= MIN_ZOOM}
        onPress={() => onZoom(Math.max(...ZOOM_STEPS.filter((step) => step < zoom)))}
      />
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(Math.min(...ZOOM_STEPS.filter((step) => step > zoom)))}
      />
      {onRotate && <IconButton icon="rotate-right" label="Rotate" onPress={onRotate} />}
      <OpenOriginalButton file={file} mode={useIsWide() ? 'text' : 'icon'} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
