import type { Icon } from 'iconsax-react-nativejs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '../theme/colors';
import { layout } from '../theme/metrics';

export type IconWellProps = { icon: Icon; tone?: Tone; side?: number };

export function IconWell({ icon: Glyph, tone = 'accent', side = 38 }: IconWellProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        layout.centre,
        { width: side, height: side, borderRadius: side * 0.32, backgroundColor: tones[tone].wash },
      ]}
    >
      <Glyph size={Math.round(side * 0.52)} color={tones[tone].ink} />
    </View>
  );
}
