import { useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { colors } from '../theme/colors';
import { radius, size, space } from '../theme/metrics';
import { OnCard } from './Card';

/** The box that text, date and time fields share. */
export function useFieldStyle(focused: boolean, invalid: boolean): TextStyle & ViewStyle {
  const backgroundColor = useContext(OnCard) && !focused ? colors.field : colors.card;
  return {
    ...styles.box,
    backgroundColor,
    borderColor: invalid ? colors.danger : focused ? colors.accent : backgroundColor,
  };
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.field,
    minWidth: 0,
    borderRadius: radius.row,
    borderWidth: 1.5,
    paddingHorizontal: space.card,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
