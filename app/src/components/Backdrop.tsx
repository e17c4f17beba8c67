import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../theme/colors';

const GLOWS = [
  { cx: '88%', cy: '6%', strength: 0.36 },
  { cx: '8%', cy: '80%', strength: 0.22 },
];

export const Backdrop = memo(function Backdrop(): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        {GLOWS.map(({ cx, cy, strength }, index) => (
          <RadialGradient key={index} id={id + index} cx={cx} cy={cy} fx={cx} fy={cy} r="62%">
            <Stop offset="0" stopColor={colors.glow} stopOpacity={strength} />
            <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {GLOWS.map((_glow, index) => (
        <Rect key={index} width="100%" height="100%" fill={`url(#${id}${index})`} />
      ))}
    </Svg>
  );
});
