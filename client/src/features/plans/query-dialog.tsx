import { reviewPlansBodySchema, type WaitingPlan } from '@lesson-tracker/domain/schemas/plans';
import type { ReactNode } from 'react';
import { StyleSheet, type TextInputKeyPressEvent, View } from 'react-native';
import { Text } from 'react-native-paper';

import { FormDialog } from '../../ui/form/containers';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Icon } from '../../ui/icon';
import { Heading } from '../../ui/text';
import { layout, TOUCH_TARGET_SIZE, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatClassCount } from '../classes/format';
import { type PlanDecision, useRecentQueriesQuery } from './queries';

interface QueryDialogProps {
  plan: WaitingPlan;
  initialText: string;
  onSubmit: (decision: PlanDecision) => Promise<void>;
  onDismiss: () => void;
}

export function QueryDialog({ plan, initialText, onSubmit, onDismiss }: QueryDialogProps): ReactNode {
  const recentTexts = useRecentQueriesQuery().data?.texts ?? [];
  const planVersionIds = plan.classes.map(({ planVersionId }) => planVersionId);
  const form = useForm({
    initialValues: { text: initialText },
    schema: reviewPlansBodySchema,
    createBody: ({ text }) => ({ planVersionIds, decision: 'query', text }),
    onSubmit,
  });

  function submitOnControlEnter({ nativeEvent }: TextInputKeyPressEvent): void {
    const { key, ctrlKey, metaKey } = nativeEvent as Partial<KeyboardEvent>;
    if (key === 'Enter' && (ctrlKey || metaKey) && !form.isSubmitting) void form.submitForm();
  }

  function appendText(text: string): void {
    const typedText = form.values.text;
    if (!typedText.includes(text)) void form.setFieldValue('text', `${typedText}\n${text}`.trim());
  }

  return (
    <FormDialog
      title="Send Query"
      subtitle={`To ${plan.teacherName}, for ${formatClassCount(plan.classes.length)}`}
      form={form}
      submitLabel="Send"
      onDismiss={onDismiss}
    >
      <TextField
        form={form}
        name="text"
        label="Query text"
        hint={useIsWide() ? 'Ctrl+Enter sends it.' : undefined}
        multiline
        autoFocus
        onKeyPress={submitOnControlEnter}
      />
      {recentTexts.length > 0 && (
        <View>
          <Heading level={3}>Recent queries</Heading>
          {recentTexts.map((text) => (
            <Touchable key={text} onPress={() => appendText(text)} style={[layout.row, styles.recentQuery]}>
              <Icon name="history" size={20} />
              <Text variant="bodyMedium" numberOfLines={2} style={layout.fill}>
                {text}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({ recentQuery: { minHeight: TOUCH_TARGET_SIZE } });
