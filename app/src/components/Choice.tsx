import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../theme/metrics';
import { Chip } from './Chip';
import { Labelled } from './Labelled';

export type Option<Value> = { value: Value; label: string };
export type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
};

/** A field with one choice out of a few, as chips. */
export function Choice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Labelled label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}
