import type { ReactElement } from 'react';
import { Input, type InputProps } from './Input';
import { Labelled } from './Labelled';

export type FieldProps = InputProps & { hint?: string };

export function Field({ hint, ...input }: FieldProps): ReactElement {
  return (
    <Labelled label={input.label} error={input.error} hint={hint}>
      <Input {...input} />
    </Labelled>
  );
}
