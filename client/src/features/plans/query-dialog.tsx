import { reviewPlansBodySchema, type WaitingPlan } from '@lesson-tracker/domain/schemas/plans';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { DialogDraft } from '../../data/use-dialog-draft';
import { FormDialog } from '../../ui/form/containers';
import { useForm } from '../../ui/form/use-form';
import { Icon } from '../../ui/icon';
import { Heading } from '../../ui/text';
import { layout, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatClassCount } from '../classes/format';
import { FeedbackField } from './feedback-field';
import { type PlanDecision, useRecentQueriesQuery } from './queries';

interface QueryDialogProps {
  plan: WaitingPlan;
  initialText: string;
  draft: DialogDraft;
  onSubmit: (decision: PlanDecision) => Promise<void>;
}

export function QueryDialog({ plan, initialText, draft, onSubmit }: QueryDialogProps): ReactNode {
  const recentTexts = useRecentQueriesQuery().data?.texts ?? [];
  const planVersionIds = plan.classes.map(({ planVersionId }) => planVersionId);
  const form = useForm({
    initialValues: { text: draft.getText() || initialText },
    schema: reviewPlansBodySchema,
    createBody: ({ text }) => ({ planVersionIds, decision: 'query', text }),
    onSubmit,
  });

  function appendText(text: string): void {
    const typedText = form.values.text;
    if (!typedText.includes(text)) void form.setFieldValue('text', `${typedText}\n${text}`.trim());
  }

  return (
    <FormDialog
      title="Send Query"
      subtitle={`To ${plan.teacherName}, for ${formatClassCount(plan.classes.length)}`}
      form={{ ...form, dirty: form.values.text !== initialText }}
      submitLabel="Send"
      onDismiss={() => draft.setIsOpen(false)}
    >
      <FeedbackField form={form} draft={draft} name="text" label="Query text" />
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
