import { DomainError } from '@lesson-tracker/domain/errors';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import type { BulkResult } from '@lesson-tracker/domain/schemas/common';
import { resourceChecksBodySchema } from '@lesson-tracker/domain/schemas/resources';
import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '../../dependencies';
import { type Form, useForm } from '../../ui/form/use-form';
import { formatTime } from '../../ui/format';
import { formatClassCount, formatClassName } from '../classes/format';
import { type CheckValues, createCheckValues, mergeCheckValues } from './check-values';
import { useConfirmChecksMutation } from './queries';
import { parseRequestValues } from './request-fields';

export interface CheckForm extends Form {
  values: { checks: CheckValues[] };
}

function createChecksBody({ checks }: CheckForm['values']): object {
  return {
    checks: checks.map(({ classId, items }) => ({
      classId,
      items: items.map((item) => ({
        name: item.name,
        available: item.available,
        ...(item.available === false && parseRequestValues(item)),
      })),
    })),
  };
}

function describeFailures({ appliedIds, failures }: BulkResult, classes: ClassDetail[]): string {
  const lines = failures.map(({ id, message }) => {
    const classDetail = classes.find((candidate) => candidate.id === id);
    if (classDetail === undefined || classes.length === 1) return message;
    return `${formatTime(classDetail.startAt)} ${formatClassName(classDetail)}: ${message}`;
  });
  if (appliedIds.length > 0)
    lines.unshift(`${formatClassCount(appliedIds.length)} confirmed. Not confirmed:`);
  return lines.join('\n');
}

/** The form for the resource checks of `classes`. It follows live changes to them and keeps what was entered. */
export function useCheckForm(classes: ClassDetail[], onConfirmed: () => unknown): CheckForm {
  const { toaster } = useDependencies();
  const mutation = useConfirmChecksMutation();
  const storedChecks = classes.map(createCheckValues);
  const form = useForm({
    initialValues: { checks: storedChecks },
    schema: resourceChecksBodySchema,
    createBody: createChecksBody,
    async onSubmit(body, values) {
      // A confirmed class that the teacher did not edit keeps its earlier `confirmedAt`.
      const checks = body.checks.filter(
        (_check, index) =>
          classes[index]?.resourceCheck === 'NotDone' ||
          JSON.stringify(values.checks[index]) !== JSON.stringify(storedChecks[index]),
      );
      const result = await mutation.mutateAsync({ body: checks.length > 0 ? { checks } : body });
      if (result.failures.length > 0)
        throw new DomainError('conflict', { message: describeFailures(result, classes) });
      toaster.showSuccess('Resources confirmed');
      await onConfirmed();
    },
  });

  const applyStoredChecks = useEffectEvent(() => {
    if (form.dirty) void form.setValues({ checks: mergeCheckValues(storedChecks, form.values.checks) });
    else
      form.resetForm({
        values: { checks: storedChecks },
        isSubmitting: form.isSubmitting,
        status: form.submitError,
      });
  });
  const storedChecksJson = JSON.stringify(storedChecks);
  useEffect(() => applyStoredChecks(), [storedChecksJson]);

  // In a long list, the field with the error can be off screen.
  const validationError =
    form.submitCount > 0 && !form.isValid ? 'Some items above are not complete.' : undefined;
  return { ...form, submitError: form.submitError ?? validationError };
}
