import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useNav } from '../hooks/navigation';
import type { Form } from '../hooks/useForm';
import { Button } from './Button';
import { confirm } from './confirm';
import { Notice } from './Notice';
import { Screen, type ScreenProps } from './Screen';

export type FormScreenProps = Omit<ScreenProps, 'fixed' | 'width'> & {
  form: Pick<Form<unknown>, 'submit' | 'busy' | 'dirty' | 'error'>;
  saveLabel?: string;
  /** Shown at the right of the Save button. */
  summary?: string;
};

/** A screen with a pinned Save button, which asks before typed input is thrown away. */
export function FormScreen({
  form,
  saveLabel = 'Save',
  summary,
  footer,
  ...screen
}: FormScreenProps): ReactElement {
  const nav = useNav();
  usePreventRemove(form.dirty && !form.busy, ({ data }) => {
    void confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    }).then((discard) => discard && nav.dispatch(data.action));
  });
  return (
    <Screen
      {...screen}
      width="form"
      footer={
        <>
          {form.error ? <Notice tone="danger" text={form.error} /> : null}
          {footer}
          <Button label={saveLabel} summary={summary} busy={form.busy} onPress={form.submit} />
        </>
      }
    />
  );
}
