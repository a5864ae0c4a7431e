import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useSession } from '../../data/session-context';
import { useDependencies } from '../../dependencies';
import { Button, IconButton, OnlineButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Panel } from '../../ui/panel';
import { useConfirm } from '../../ui/prompt';
import { QrCode } from '../../ui/qr-code';
import { QueryView } from '../../ui/states';
import { SecondaryText } from '../../ui/text';
import { layout, useAppTheme } from '../../ui/theme';
import { useRegenerateJoinCodeMutation, useSchoolQuery } from './queries';

interface InvitationProps {
  schoolName: string;
  joinCode: string;
  canRegenerate?: boolean;
}

function JoinCodeText({ joinCode }: { joinCode: string }): ReactNode {
  return (
    <Text
      selectable
      variant="headlineMedium"
      maxFontSizeMultiplier={1.3}
      style={[styles.code, { color: useAppTheme().colors.primary }]}
    >
      {joinCode}
    </Text>
  );
}

function RegenerateButton({ joinCode }: { joinCode: string }): ReactNode {
  const confirmAction = useConfirm();
  const { mutate, isPending } = useRegenerateJoinCodeMutation();
  async function regenerateCode(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Regenerate the join code?',
      message: `${joinCode} will stop working, and so will its link and QR code. Everyone who has joined stays.`,
      confirmLabel: 'Regenerate',
    });
    if (isConfirmed) mutate({});
  }
  return (
    <OnlineButton
      mode="text"
      icon="refresh"
      label="Regenerate code"
      style={styles.action}
      isPending={isPending}
      onPress={regenerateCode}
    />
  );
}

function Invitation({ schoolName, joinCode, canRegenerate }: InvitationProps): ReactNode {
  const { sharer, toaster } = useDependencies();
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  const joinUrl = `${useSession().connection.serverUrl}/join?code=${joinCode}`;

  function copyText(text: string, successMessage: string): Promise<void> {
    return sharer.copyText(text).then(
      () => toaster.showSuccess(successMessage),
      () => toaster.showError("Couldn't copy. Select the code instead."),
    );
  }

  function shareLink(): Promise<void> {
    return sharer
      .shareText(`Join ${schoolName} on Lesson Tracker with the code ${joinCode}: ${joinUrl}`)
      .catch(() => toaster.showError("Couldn't share. Copy the code instead."));
  }

  return (
    <>
      <View>
        <SecondaryText variant="labelLarge">Join code</SecondaryText>
        <View style={layout.wrappingRow}>
          <JoinCodeText joinCode={joinCode} />
          <IconButton
            icon="content-copy"
            label="Copy code"
            onPress={() => copyText(joinCode, 'Code copied')}
          />
        </View>
        <SecondaryText>Teachers who have this code join at once. Share it with staff only.</SecondaryText>
      </View>
      <View style={layout.wrappingRow}>
        {sharer.canShare ? (
          <Button
            mode="contained-tonal"
            icon="share-variant-outline"
            label="Share link"
            style={styles.action}
            onPress={shareLink}
          />
        ) : (
          <Button
            mode="contained-tonal"
            icon="link-variant"
            label="Copy link"
            style={styles.action}
            onPress={() => copyText(joinUrl, 'Link copied')}
          />
        )}
        <Button icon="qrcode" label="QR code" style={styles.action} onPress={() => setIsQrCodeOpen(true)} />
        {canRegenerate && <RegenerateButton joinCode={joinCode} />}
      </View>
      {isQrCodeOpen && (
        <Dialog
          title={`Join ${schoolName}`}
          subtitle="Scan this with a phone's camera."
          maxWidth={400}
          onDismiss={() => setIsQrCodeOpen(false)}
          actions={<Button mode="text" label="Done" onPress={() => setIsQrCodeOpen(false)} />}
        >
          <View style={styles.qrCode}>
            <QrCode text={joinUrl} label="QR code of the join link" />
            <JoinCodeText joinCode={joinCode} />
          </View>
        </Dialog>
      )}
    </>
  );
}

/** The school's join code and the ways to share it. It is for administrators' screens. */
export function JoinCodePanel({ canRegenerate }: Pick<InvitationProps, 'canRegenerate'>): ReactNode {
  return (
    <Panel style={[layout.padded, layout.stack]}>
      <QueryView query={useSchoolQuery()}>
        {({ name, joinCode }) =>
          joinCode !== null && (
            <Invitation schoolName={name} joinCode={joinCode} canRegenerate={canRegenerate} />
          )
        }
      </QueryView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: { fontWeight: '600', letterSpacing: 3, fontVariant: ['tabular-nums'] },
  action: { flexGrow: 1 },
  qrCode: { alignItems: 'center', gap: 8 },
});
