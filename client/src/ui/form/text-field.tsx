import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  TextInput as PaperTextInput,
  type TextInputProps as PaperTextInputProps,
  Text,
} from 'react-native-paper';

import { CORNER_RADIUS, layout, TOUCH_TARGET_SIZE, useAppTheme } from '../theme';
import { Touchable } from '../touchable';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { type Form, getFieldError, getFieldText } from './use-form';

const MAX_SUGGESTION_COUNT = 8;

interface TextInputProps extends FieldFrameProps, Omit<PaperTextInputProps, keyof FieldFrameProps> {
  value: string;
  onChangeText: (text: string) => void;
  /** Existing values; those that contain the typed text are offered once the field has had focus. */
  suggestions?: readonly string[];
  onSelectSuggestion?: (suggestion: string) => void;
}

export function TextInput({
  label,
  hint,
  error,
  style,
  suggestions = [],
  onSelectSuggestion,
  ...inputProps
}: TextInputProps): ReactNode {
  const { colors } = useAppTheme();
  // Suggestions stay after a blur: removing them would move the control that the user is pressing.
  const [hasHadFocus, setHasHadFocus] = useState(false);
  const searchText = inputProps.value.trim().toLowerCase();
  const matches = suggestions.filter(
    (text) => text !== inputProps.value && text.toLowerCase().includes(searchText),
  );
  const suggestionList = hasHadFocus && matches.length > 0 && (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={layout.row}
    >
      {matches.slice(0, MAX_SUGGESTION_COUNT).map((text) => (
        <Touchable
          key={text}
          onPress={() => (onSelectSuggestion ?? inputProps.onChangeText)(text)}
          style={styles.suggestion}
        >
          <Text
            variant="labelLarge"
            style={[styles.suggestionLabel, { backgroundColor: colors.surfaceVariant }]}
          >
            {text}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style} footer={suggestionList}>
      <PaperTextInput
        mode="outlined"
        dense
        aria-label={label}
        aria-invalid={error !== undefined}
        error={error !== undefined}
        onFocus={() => setHasHadFocus(true)}
        outlineStyle={styles.outline}
        style={[
          { backgroundColor: colors.surface },
          inputProps.multiline ? styles.multiline : styles.singleLine,
        ]}
        contentStyle={inputProps.multiline && styles.multilineContent}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** A text input for the form value `name`. Enter submits the form, except in a multiline field. */
export function TextField({
  form,
  name,
  ...props
}: Omit<TextInputProps, 'value' | 'onChangeText'> & { form: Form; name: string }): ReactNode {
  return (
    <TextInput
      value={getFieldText(form, name)}
      error={getFieldError(form, name)}
      onChangeText={(text) => void form.setFieldValue(name, text)}
      onSubmitEditing={props.multiline || form.isSubmitting ? undefined : () => void form.submitForm()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: CORNER_RADIUS },
  singleLine: { height: TOUCH_TARGET_SIZE },
  multiline: { minHeight: 96 },
  multilineContent: { paddingTop: 12, paddingBottom: 12 },
  suggestion: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', borderRadius: CORNER_RADIUS },
  suggestionLabel: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
});
