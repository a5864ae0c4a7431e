import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBrowserBack } from './browser-navigation';
import { Notice } from './status';
import { Heading, SecondaryText } from './text';
import { layout, useAppTheme } from './theme';
import { useFocusRestoration } from './use-focus-restoration';

/** react-native-web removes `role` from a modal under another one, but leaves its `aria-modal`. */
const ROLE_PROPS = Platform.select<object>({ web: { accessibilityRole: 'dialog' } });

export interface DialogProps {
  title: string;
  subtitle?: string;
  /** Called for Escape, the back button of Android or the browser, and a press outside the dialog. */
  onDismiss: () => void;
  /** Buttons, with the main one last. */
  actions?: ReactNode;
  /** Stays in view above the buttons. */
  errorMessage?: string;
  maxWidth?: number;
  children: ReactNode;
}

/** The modal and layout that `Dialog` and the confirmation prompt share. */
export function DialogFrame({
  title,
  subtitle,
  onDismiss,
  actions,
  errorMessage,
  maxWidth = 480,
  children,
}: DialogProps): ReactNode {
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  useFocusRestoration();
  useBrowserBack(true, onDismiss);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      {...ROLE_PROPS}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.viewport, { marginTop: top, marginBottom: bottom }]}>
          <View
            style={[
              styles.dialog,
              { maxWidth, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
            ]}
          >
            <View style={styles.header}>
              <Heading variant="titleLarge">{title}</Heading>
              {subtitle !== undefined && <SecondaryText>{subtitle}</SecondaryText>}
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {errorMessage !== undefined && (
              <View style={styles.content}>
                <Notice tone="danger" message={errorMessage} />
              </View>
            )}
            <View style={styles.actions}>{actions}</View>
          </View>
          <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 16 },
  dialog: {
    zIndex: 1,
    width: '100%',
    maxHeight: '100%',
    borderWidth: 1,
    borderRadius: 16,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.3)',
  },
  header: { paddingHorizontal: 24, paddingTop: 24, paddingBottom: 8 },
  content: { gap: 16, paddingHorizontal: 24, paddingVertical: 8 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 16,
  },
});
