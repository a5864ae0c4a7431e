import type { Term } from '@lesson-tracker/domain/schemas/terms';
import { type ImportTerm, importTermSchema } from '@lesson-tracker/domain/schemas/timetable-imports';
import type { ReactNode } from 'react';

import { useNow } from '../../../data/use-now';
import { DateTimeField } from '../../../ui/form/date-time-field';
import { formatDateValue } from '../../../ui/form/date-time-value';
import { SelectInput } from '../../../ui/form/select-field';
import { useForm } from '../../../ui/form/use-form';
import { formatDateRange } from '../format';
import { useTermsQuery } from '../queries';
import { FirstWeekField, NameAndDateFields } from '../term-fields';
import { PendingScreen, type StepProps, StepScreen } from './step-screen';

function TermForm({ step, terms }: { step: StepProps; terms: Term[] }): ReactNode {
  const today = formatDateValue(useNow());
  const createValues = (term: Term | undefined): ImportTerm => ({
    name: `Term ${terms.length + 1}`,
    startDate: '',
    endDate: '',
    firstWeekType: 'A',
    ...term,
    termId: term?.id ?? null,
    fromDate: today,
  });
  const form = useForm({
    initialValues: step.preview.answers.term ?? createValues(terms.find(({ endDate }) => endDate >= today)),
    schema: importTermSchema,
    onSubmit: (term) => step.onSubmit({ term }),
  });
  return (
    <StepScreen
      step={step}
      form={form}
      heading="Which term is it for?"
      hint="The lessons repeat until its last day. You can add holidays at any time."
    >
      {terms.length > 0 && (
        <SelectInput
          label="Term"
          options={[
            { value: '', label: 'A new term' },
            ...terms
              .map((term) => ({ value: term.id, label: term.name, description: formatDateRange(term) }))
              .reverse(),
          ]}
          value={form.values.termId ?? ''}
          onChange={(termId) => void form.setValues(createValues(terms.find(({ id }) => id === termId)))}
        />
      )}
      <NameAndDateFields form={form} exampleName="Spring term" />
      {step.preview.hasWeekTypes && (
        <FirstWeekField form={form} hint="The weeks then alternate, also through holidays." />
      )}
      <DateTimeField
        form={form}
        name="fromDate"
        mode="date"
        label="Apply from"
        hint="No class before this day is created, changed or removed."
      />
    </StepScreen>
  );
}

export function TermStep(step: StepProps): ReactNode {
  const termsQuery = useTermsQuery();
  if (termsQuery.data) return <TermForm step={step} terms={termsQuery.data.items} />;
  return <PendingScreen query={termsQuery} />;
}
