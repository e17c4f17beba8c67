import type { Period } from '@studio/core/calendar/periods';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { RoundButton } from '../../components/RoundButton';
import { layout, space } from '../../theme/metrics';

type StepperProps = { period: Period; onStep: (steps: number) => void; onToday: () => void };

export function Stepper({ period, onStep, onToday }: StepperProps): ReactElement {
  return (
    <View style={[layout.row, styles.stepper]}>
      <RoundButton icon={ArrowLeft2} label={`Previous ${period}`} onPress={() => onStep(-1)} />
      <Chip label="Today" onPress={onToday} />
      <RoundButton icon={ArrowRight2} label={`Next ${period}`} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'space-between', paddingHorizontal: space.gutter, paddingVertical: space.tight },
});
