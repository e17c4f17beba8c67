import { useState, type ChangeEvent, type ReactElement } from 'react';
import { useFieldStyle } from './useFieldStyle';
import type { WhenInputProps } from './whenInputProps';

export function WhenInput({ mode, label, value, onChange, error }: WhenInputProps): ReactElement {
  // What is being typed. A browser reports a half-typed date as empty, or with a year like 0002.
  const [draft, setDraft] = useState<string | null>(null);
  const { paddingHorizontal, ...box } = useFieldStyle(draft !== null, error !== undefined);
  const change = ({ target }: ChangeEvent<HTMLInputElement>): void => {
    setDraft(target.value);
    if (target.value && target.validity.valid) onChange(target.value);
  };
  return (
    <input
      type={mode}
      aria-label={label}
      {...(mode === 'date' && { min: '1990-01-01', max: '2099-12-31' })}
      value={draft ?? value}
      onChange={change}
      onFocus={() => setDraft(value)}
      onBlur={() => setDraft(null)}
      style={{
        ...(box as object),
        paddingInline: Number(paddingHorizontal),
        borderStyle: 'solid',
        boxSizing: 'border-box',
        width: '100%',
        fontFamily: 'system-ui, sans-serif',
      }}
    />
  );
}
