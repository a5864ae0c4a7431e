import { type ReactNode, useState } from 'react';

import { type ChoiceProps, type Option, OptionDialog } from '../choices';
import { type FieldFrameProps, PickerField } from './field-frame';
import { type Form, getFieldError, getFieldText } from './use-form';

export function SelectInput<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: ChoiceProps<Value> & FieldFrameProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...frameProps}
        icon="menu-down"
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          label={frameProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SelectField({
  form,
  name,
  ...props
}: FieldFrameProps & { form: Form; name: string; options: readonly Option[] }): ReactNode {
  return (
    <SelectInput
      value={getFieldText(form, name)}
      error={getFieldError(form, name)}
      onChange={(value) => void form.setFieldValue(name, value)}
      {...props}
    />
  );
}
