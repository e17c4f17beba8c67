import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { layout, radius, size } from '../theme/metrics';
import type { ChoiceProps } from './Choice';
import { Tap } from './Tap';
import { Txt } from './Txt';

/** A switch between a few views of one thing. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Omit<ChoiceProps<Value>, 'error'>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[layout.fill, styles.segment]}
          >
            <View style={[layout.fill, layout.centre, chosen && styles.chosen]}>
              <Txt
                kind="section"
                color={chosen ? colors.text : undefined}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Txt>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.row, backgroundColor: colors.track },
  segment: { height: size.target, padding: 3 },
  chosen: {
    borderRadius: radius.well,
    backgroundColor: colors.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
});
