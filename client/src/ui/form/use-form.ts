import { type FormikErrors, type FormikProps, getIn, setIn, useFormik } from 'formik';
import { useState } from 'react';
import type * as z from 'zod';

import { getUserMessage } from '../../data/errors';

/** The part of a form that fields and containers use, whatever its values. */
export interface Form extends Pick<
  FormikProps<object>,
  'values' | 'errors' | 'dirty' | 'isSubmitting' | 'submitCount' | 'submitForm'
> {
  setFieldValue: (name: string, value: unknown) => unknown;
  /** The message of a failed submit. */
  submitError: string | undefined;
}

interface FormOptions<Values, Body> {
  initialValues: Values;
  /** The route's body schema. An issue is shown beside the field whose name is the issue's path. */
  schema: z.ZodType<Body>;
  /** Converts the fields' values to the schema's input, where the two differ. */
  createBody?: (values: Values) => unknown;
  /** A rejection is shown in the form, which keeps its values. */
  onSubmit: (body: Body, values: Values) => Promise<unknown>;
}

export function useForm<Values extends object, Body>({
  initialValues,
  schema,
  createBody = (values) => values,
  onSubmit,
}: FormOptions<Values, Body>): FormikProps<Values> & Pick<Form, 'submitError'> {
  const [savedValues, setSavedValues] = useState<Values>();
  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const issues = schema.safeParse(createBody(values)).error?.issues ?? [];
      return issues.reduceRight<FormikErrors<Values>>(
        (errors, { path, message }) => setIn(errors, path.join('.'), message) as FormikErrors<Values>,
        {},
      );
    },
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(createBody(values)), values);
        setSavedValues(values);
      } catch (error) {
        setStatus(getUserMessage(error));
      }
    },
  });
  return {
    ...formik,
    dirty: formik.dirty && formik.values !== savedValues,
    submitError: formik.status as string | undefined,
  };
}

export function getFieldText(form: Form, name: string): string {
  return (getIn(form.values, name) as string | undefined) ?? '';
}

/** Returns the field's error, once the user has tried to submit. */
export function getFieldError(form: Form, name: string): string | undefined {
  const error: unknown = getIn(form.errors, name);
  return form.submitCount > 0 && typeof error === 'string' ? error : undefined;
}
