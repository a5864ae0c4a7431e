import type { ImportAnswers, ImportPreview } from '@lesson-tracker/domain/schemas/timetable-imports';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps, OnlineButton } from '../../../ui/button';
import { useDiscardGuard } from '../../../ui/form/containers';
import type { Form } from '../../../ui/form/use-form';
import { Screen } from '../../../ui/screen';
import { QueryView } from '../../../ui/states';
import { Heading, SecondaryText } from '../../../ui/text';
import { layout, useIsWide } from '../../../ui/theme';

export const IMPORT_TITLE = 'Import timetable';

export interface StepProps {
  preview: ImportPreview;
  subtitle: string;
  onBack: () => void;
  /** Saves the answers and goes to the next open step. */
  onSubmit: (answers: ImportAnswers) => Promise<void>;
}

/** The loading, offline or error state of a query that has no data. */
export function PendingScreen({ query, footer }: { query: UseQueryResult; footer?: ReactNode }): ReactNode {
  return (
    <Screen title={IMPORT_TITLE} footer={footer}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function StepIntroduction({ heading, hint }: { heading: string; hint: string }): ReactNode {
  return (
    <View style={layout.tightStack}>
      <Heading variant="titleLarge">{heading}</Heading>
      <SecondaryText>{hint}</SecondaryText>
    </View>
  );
}

export function StepButtons({
  secondary,
  primary,
}: {
  secondary: ButtonProps;
  primary: ButtonProps;
}): ReactNode {
  return (
    <View style={styles.buttons}>
      <Button {...secondary} />
      <OnlineButton
        mode="contained"
        style={useIsWide() ? styles.widePrimary : styles.narrowPrimary}
        {...primary}
      />
    </View>
  );
}

interface StepScreenProps {
  step: StepProps;
  form: Form;
  heading: string;
  hint: string;
  children: ReactNode;
}

export function StepScreen({ step, form, heading, hint, children }: StepScreenProps): ReactNode {
  const confirmDiscard = useDiscardGuard(form);
  // An invalid field can be out of view in a long step.
  const hasFieldErrors = form.submitCount > 0 && Object.keys(form.errors).length > 0;
  return (
    <Screen
      title={IMPORT_TITLE}
      subtitle={step.subtitle}
      errorMessage={hasFieldErrors ? 'Check the marked fields.' : form.submitError}
      footer={
        <StepButtons
          secondary={{ label: 'Previous', onPress: async () => (await confirmDiscard()) && step.onBack() }}
          primary={{ label: 'Continue', isPending: form.isSubmitting, onPress: form.submitForm }}
        />
      }
    >
      <StepIntroduction heading={heading} hint={hint} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  narrowPrimary: { flexGrow: 1 },
  widePrimary: { minWidth: 200 },
});
