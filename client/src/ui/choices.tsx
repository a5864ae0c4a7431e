import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch, Text } from 'react-native-paper';

import { Button } from './button';
import { Dialog } from './dialog';
import { TextInput } from './form/text-field';
import { Icon, type IconName } from './icon';
import { ListRow } from './panel';
import { SecondaryText } from './text';
import { CORNER_RADIUS, layout, TOUCH_TARGET_SIZE, useAppTheme } from './theme';
import { Touchable } from './touchable';

const MIN_SEARCHABLE_OPTION_COUNT = 12;
const MAX_LISTED_OPTION_COUNT = 100;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface ToggleProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

const TOGGLE_ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} satisfies Record<string, Record<string, IconName>>;

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  disabled,
  isLabelHidden,
  role = 'checkbox',
}: ToggleProps & { isLabelHidden?: boolean; role?: 'checkbox' | 'radio' }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-label={isLabelHidden ? label : undefined}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.toggle}
    >
      <Icon
        name={TOGGLE_ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked && !disabled ? colors.primary : undefined}
      />
      {!isLabelHidden && (
        <View style={layout.fill}>
          <Text variant="bodyLarge">{label}</Text>
          {description !== undefined && <SecondaryText>{description}</SecondaryText>}
        </View>
      )}
    </Touchable>
  );
}

export function SwitchRow({ label, description, isChecked, onChange, disabled }: ToggleProps): ReactNode {
  return (
    <ListRow
      title={label}
      description={description}
      trailing={<Switch aria-label={label} value={isChecked} disabled={disabled} onValueChange={onChange} />}
    />
  );
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Checkbox
          key={option.value}
          role="radio"
          {...option}
          isChecked={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.segments, { borderColor: colors.outline, backgroundColor: colors.outline }]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { backgroundColor: isChecked ? colors.primaryContainer : colors.surface },
            ]}
          >
            {isChecked && <Icon name="check" size={16} color={colors.onPrimaryContainer} />}
            <Text variant="labelLarge" style={styles.segmentLabel}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Lists `options` in a dialog, with a search field when there are many. */
export function OptionDialog<Value extends string>({
  options,
  onChange,
  onDismiss,
  ...props
}: ChoiceProps<Value> & { onDismiss: () => void }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ label }) =>
    label.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return (
    <Dialog
      title={props.label}
      maxWidth={400}
      onDismiss={onDismiss}
      actions={<Button mode="text" label="Cancel" onPress={onDismiss} />}
    >
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <TextInput label="Search" value={searchText} onChangeText={setSearchText} />
      )}
      <RadioGroup
        {...props}
        options={matches.slice(0, MAX_LISTED_OPTION_COUNT)}
        onChange={(value) => {
          onChange(value);
          onDismiss();
        }}
      />
      {matches.length === 0 && <SecondaryText>Nothing to choose from.</SecondaryText>}
      {matches.length > MAX_LISTED_OPTION_COUNT && <SecondaryText>Search to see the rest.</SecondaryText>}
    </Dialog>
  );
}

/** A compact filter. The option with the value '' means no filter, and shows `label`. */
export function FilterButton<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = props.value
    ? props.options.find(({ value }) => value === props.value)?.label
    : undefined;
  return (
    <>
      <Touchable
        aria-label={`${props.label}: ${selectedLabel ?? 'All'}`}
        onPress={() => setIsOpen(true)}
        style={styles.filterTarget}
      >
        <View
          style={[
            styles.filter,
            {
              borderColor: colors.outlineVariant,
              backgroundColor: props.value ? colors.primaryContainer : colors.surface,
            },
          ]}
        >
          <Text variant="labelLarge" numberOfLines={1} style={styles.segmentLabel}>
            {selectedLabel ?? props.label}
          </Text>
          <Icon name="menu-down" size={18} />
        </View>
      </Touchable>
      {isOpen && <OptionDialog {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: CORNER_RADIUS,
  },
  segments: { flexDirection: 'row', gap: 1, borderWidth: 1, borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    outlineOffset: -3,
  },
  segmentLabel: { flexShrink: 1 },
  filterTarget: {
    flexShrink: 1,
    justifyContent: 'center',
    maxWidth: 240,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: CORNER_RADIUS,
  },
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 36,
    paddingLeft: 10,
    paddingRight: 2,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
});
