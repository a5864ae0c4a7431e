import { readerOptionsSchema } from '@lesson-tracker/domain/schemas/timetable-slots';
import type { ReactNode } from 'react';

import type { Option } from '../../../ui/choices';
import { SelectField } from '../../../ui/form/select-field';
import { useForm } from '../../../ui/form/use-form';
import { type StepProps, StepScreen } from './step-screen';

const ALL_SHEETS_OPTION: Option = {
  value: '',
  label: 'All that fit together',
  description: 'The largest sheet, and those that add other days, weeks or teachers to it',
};

function createOptions(names: string[]): Option[] {
  return names.map((name) => ({ value: name, label: name }));
}

export function SectionStep(step: StepProps): ReactNode {
  const { sheetNames, termNames, answers } = step.preview;
  const form = useForm({
    initialValues: {
      ...answers.readerOptions,
      sheet: answers.readerOptions?.sheet ?? '',
      termName: termNames.find((name) => name === answers.readerOptions?.termName) ?? termNames[0],
    },
    schema: readerOptionsSchema,
    onSubmit: (readerOptions) => step.onSubmit({ readerOptions }),
  });
  return (
    <StepScreen
      step={step}
      form={form}
      heading="Which part of the file?"
      hint="Choose the part that holds this term's timetable."
    >
      {sheetNames.length > 1 && (
        <SelectField
          form={form}
          name="sheet"
          label="Sheet"
          options={[ALL_SHEETS_OPTION, ...createOptions(sheetNames)]}
        />
      )}
      {termNames.length > 1 && (
        <SelectField
          form={form}
          name="termName"
          label="Term in the file"
          options={createOptions(termNames)}
        />
      )}
    </StepScreen>
  );
}
