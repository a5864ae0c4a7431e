import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import { createRequestBodySchema } from '@lesson-tracker/domain/schemas/resources';
import type { ReactNode } from 'react';

import { FormScreen } from '../../ui/form/containers';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/navigation';
import { ClassLoader } from '../classes/class-loader';
import { formatClassName, formatClassTime } from '../classes/format';
import { useSuggestionsQuery } from '../classes/suggestions-query';
import { useCreateRequestMutation } from './queries';
import { createRequestValues, parseRequestValues, RequestFields } from './request-fields';
import { useResourceRefusal } from './use-resource-refusal';

const TITLE = 'Request Resource';

function RequestResourceForm({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const mutation = useCreateRequestMutation();
  const schoolResources = useSuggestionsQuery().data?.resources ?? [];
  const form = useForm({
    initialValues: { item: '', ...createRequestValues(classDetail.startAt) },
    schema: createRequestBodySchema,
    createBody: (values) => ({ item: values.item, ...parseRequestValues(values) }),
    async onSubmit(body) {
      await mutation.mutateAsync({ params: { id: classDetail.id }, body });
      navigateBack();
    },
  });
  return (
    <FormScreen
      title={TITLE}
      subtitle={`${formatClassName(classDetail)} · ${formatClassTime(classDetail)}`}
      form={form}
      submitLabel="Submit"
      disabledReason={useResourceRefusal(classDetail)}
    >
      <TextField
        form={form}
        name="item"
        label="Item"
        autoFocus
        suggestions={[...new Set([...classDetail.requiredResources, ...schoolResources])]}
      />
      <RequestFields form={form} />
    </FormScreen>
  );
}

export function RequestResourceScreen(): ReactNode {
  return (
    <ClassLoader title={TITLE}>
      {(classDetail) => <RequestResourceForm classDetail={classDetail} />}
    </ClassLoader>
  );
}
