import { daysOf } from '@studio/core/calendar/periods';
import { addDays, formatDay, type Day } from '@studio/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { colors } from '../../theme/colors';
import { layout, radius, size, space } from '../../theme/metrics';
import { Swipe } from './Swipe';

type WeekStripProps = { day: Day; today: Day; onPick: (day: Day) => void };

export function WeekStrip({ day, today, onPick }: WeekStripProps): ReactElement {
  return (
    <Swipe onStep={(weeks) => onPick(addDays(day, 7 * weeks))}>
      <View style={styles.strip}>
        {daysOf('week', day).map((each) => {
          const resting = each === today ? colors.accentText : colors.text;
          const ink = each === day ? colors.onCoffee : resting;
          return (
            <Tap
              key={each}
              aria-label={formatDay(each, 'dddd D MMMM')}
              aria-selected={each === day}
              onPress={() => onPick(each)}
              style={[
                layout.fill,
                layout.centre,
                styles.day,
                each === today && styles.today,
                each === day && styles.chosen,
              ]}
            >
              <Txt kind="caption" color={ink} maxFontSizeMultiplier={1.3}>
                {formatDay(each, 'dd').charAt(0)}
              </Txt>
              <Txt kind="strong" color={ink} maxFontSizeMultiplier={1.3}>
                {formatDay(each, 'D')}
              </Txt>
            </Tap>
          );
        })}
      </View>
    </Swipe>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: 6, paddingVertical: space.tight },
  day: { minHeight: size.target, borderRadius: radius.well },
  today: { backgroundColor: colors.track },
  chosen: { backgroundColor: colors.coffee },
});
