import { ERRORS } from '@lesson-tracker/domain/errors';
import { hasEvidence } from '@lesson-tracker/domain/rules/evidence';
import { type ClassSession, updateClassBodySchema } from '@lesson-tracker/domain/schemas/classes';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../ui/button';
import { FormScreen } from '../../../ui/form/containers';
import { useForm } from '../../../ui/form/use-form';
import { navigateBack } from '../../../ui/navigation';
import { Notice } from '../../../ui/status';
import { ClassLoader } from '../class-loader';
import { formatClassTime } from '../format';
import { useFollowingClassesQuery, useScheduleMutation } from '../queries';
import { ClassFormFields } from './class-fields';
import { type Scope, ScopeChoice } from './scope-choice';
import { createClassFields, createClassValues, getUneditedUpdates } from './values';

const TITLE = 'Edit class';

function EditClassForm({ latestClass }: { latestClass: ClassSession }): ReactNode {
  const { id } = latestClass;
  const { mutateAsync } = useScheduleMutation('updateClass');
  const followingClasses = useFollowingClassesQuery(id).data?.filter(({ cancelled }) => !cancelled);
  // The revision that the form's values came from; a live update must not replace it unseen.
  const [baseClass, setBaseClass] = useState(latestClass);
  const [scope, setScope] = useState<Scope>('class');
  const form = useForm({
    initialValues: createClassValues(baseClass),
    schema: updateClassBodySchema,
    createBody: (values) => ({
      ...createClassFields(values, baseClass),
      revision: baseClass.revision,
      scope,
    }),
    onSubmit: (body) => mutateAsync({ params: { id }, body }).then(navigateBack),
  });

  function loadLatestClass(): void {
    const updates = getUneditedUpdates(
      form.values,
      createClassValues(baseClass),
      createClassValues(latestClass),
    );
    void form.setValues({ ...form.values, ...updates });
    form.setStatus(undefined);
    setBaseClass(latestClass);
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={formatClassTime(baseClass)}
      form={form}
      submitLabel="Save"
      disabledReason={latestClass.cancelled ? ERRORS.class_cancelled.message : null}
    >
      {latestClass.revision !== baseClass.revision && !form.isSubmitting && (
        <Notice
          tone="warning"
          message="This class changed while you were editing. What you typed is kept."
          action={<Button mode="text" label="Load the changes" onPress={loadLatestClass} />}
        />
      )}
      {hasEvidence(latestClass) && <Notice tone="neutral" message={ERRORS.class_has_evidence.message} />}
      <ScopeChoice followingCount={followingClasses?.length ?? 0} value={scope} onChange={setScope} />
      <ClassFormFields form={form} />
    </FormScreen>
  );
}

export function EditClassScreen(): ReactNode {
  return (
    <ClassLoader title={TITLE}>{(classDetail) => <EditClassForm latestClass={classDetail} />}</ClassLoader>
  );
}
