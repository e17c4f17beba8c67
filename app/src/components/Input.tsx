import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors } from '../theme/colors';
import { InSheet } from './Sheet';
import { SheetTextInput } from './SheetTextInput';
import { useFieldStyle } from './useFieldStyle';

export type InputProps = Omit<TextInputProps, 'onChange' | 'onChangeText' | 'value'> & {
  /** The accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
};

/** A text box without a visible label. Forms use `Field`. */
export function Input({
  label,
  onChange,
  error,
  style,
  onFocus,
  onBlur,
  ...input
}: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const box = useFieldStyle(focused, error !== undefined);
  const Box = useContext(InSheet) ? SheetTextInput : TextInput;
  return (
    <Box
      aria-label={label}
      placeholderTextColor={colors.secondary}
      maxFontSizeMultiplier={1.6}
      {...input}
      onChangeText={onChange}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[box, input.multiline && styles.multiline, style]}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
