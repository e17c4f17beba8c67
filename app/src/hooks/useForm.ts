import { fieldMessages, type Problem } from '@studio/core/contract/problem';
import { getIn, useFormik, type FormikValues } from 'formik';
import { useRef } from 'react';
import type { z } from 'zod';
import { problemOf } from '../api/failure';

export type FormOptions<Values, Schema extends z.ZodType> = {
  initial: Values;
  /** One of core's input schemas, so that form and server apply the same rules. */
  schema: Schema;
  /** A thrown refusal shows at its fields, or else as the form's `error`. What was typed stays. */
  onSubmit: (parsed: z.output<Schema>) => Promise<unknown>;
};

export type Binding<Value> = { value: Value; onChange: (value: Value) => void; error: string | undefined };

export type Form<Values> = {
  values: Values;
  /** Props for a field: `<Field label="Name" {...form.bind('name')} />`. */
  bind: <Name extends keyof Values & string>(name: Name) => Binding<Values[Name]>;
  /** The message at a dotted path, such as `items.0.qty`. */
  errorAt: (path: string) => string | undefined;
  set: (values: Partial<Values>) => void;
  submit: () => void;
  busy: boolean;
  /** Something was typed that is not saved. */
  dirty: boolean;
  /** The last refusal, until the next change. */
  problem: Problem | undefined;
  /** What to say beside the Save button. */
  error: string | undefined;
};

export function useForm<Values extends FormikValues, Schema extends z.ZodType>({
  initial,
  schema,
  onSubmit,
}: FormOptions<Values, Schema>): Form<Values> {
  const sending = useRef(false);
  const formik = useFormik<Values>({
    initialValues: initial,
    async onSubmit(values, { setStatus, resetForm }) {
      const parsed = schema.safeParse(values);
      if (!parsed.success || sending.current) return;
      sending.current = true;
      try {
        await onSubmit(parsed.data);
        resetForm({ values });
      } catch (error) {
        setStatus(problemOf(error));
      } finally {
        sending.current = false;
      }
    },
  });

  const problem = formik.status as Problem | undefined;
  const invalid =
    formik.submitCount > 0 ? fieldMessages(schema.safeParse(formik.values).error?.issues ?? []) : {};
  const messages = { ...problem?.fields, ...invalid };
  const fields = Object.keys(messages);

  function set(values: Partial<Values>): void {
    if (problem) formik.setStatus(undefined);
    for (const [name, value] of Object.entries(values)) void formik.setFieldValue(name, value, false);
  }

  const allAtFields = fields.length > 0 && fields.every((path) => getIn(formik.values, path) !== undefined);
  return {
    values: formik.values,
    bind: (name) => ({
      value: formik.values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
      error: messages[name],
    }),
    errorAt: (path) => messages[path],
    set,
    submit: () => void formik.submitForm(),
    busy: formik.isSubmitting,
    dirty: formik.dirty,
    problem,
    error: allAtFields ? 'Check the marked fields' : (problem?.message ?? Object.values(messages)[0]),
  };
}
