import type { ReactElement } from 'react';
import { Labelled } from './Labelled';
import { WhenInput } from './WhenInput';
import type { WhenInputProps } from './whenInputProps';

/** A date (`YYYY-MM-DD`) or a clock time (`HH:mm`) on the studio's wall, chosen with the platform's picker. */
export function DateField(input: WhenInputProps): ReactElement {
  return (
    <Labelled label={input.label} error={input.error}>
      <WhenInput {...input} />
    </Labelled>
  );
}
