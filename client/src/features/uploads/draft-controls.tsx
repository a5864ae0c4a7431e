import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../dependencies';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/status';
import { layout } from '../../ui/theme';
import { STORAGE_FAILURE_MESSAGE } from './queue-context';
import type { Draft } from './use-draft';

/** Says that files are being added, or why the last ones were not. */
export function DraftNotice({ draft }: { draft: Draft }): ReactNode {
  const { failure } = draft;
  const { openSettings } = useDependencies();
  if (draft.isAdding) return <Notice tone="neutral" icon="timer-sand" message="Saving on this device…" />;
  if (failure === null) return null;
  if (failure.type === 'rejected') return <Notice tone="danger" message={failure.message} />;
  if (failure.type === 'unsaved')
    return (
      <Notice
        tone="danger"
        message={STORAGE_FAILURE_MESSAGE}
        action={<Button mode="text" label="Retry" onPress={() => draft.addFiles(failure.files)} />}
      />
    );
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      message="The app is not allowed to use the camera."
      action={
        <View style={[layout.wrappingRow, styles.fullWidth]}>
          <Button mode="text" label="Use the gallery" onPress={draft.pickPhotos} />
          <Button mode="text" label="Open settings" onPress={openSettings} />
        </View>
      }
    />
  );
}

export function AddPhotoButtons({ draft }: { draft: Draft }): ReactNode {
  if (draft.remainingPhotoCount <= 0 || draft.isAdding) return null;
  return (
    <View style={layout.wrappingRow}>
      <Button icon="camera-outline" label="Take photo" onPress={draft.takePhoto} style={styles.button} />
      <Button
        icon="image-multiple-outline"
        label="Gallery"
        onPress={draft.pickPhotos}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' }, button: { flexGrow: 1 } });
