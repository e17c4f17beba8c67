import { formatSpan, piecesOn } from '@studio/core/calendar/layout';
import type { Station } from '@studio/core/stations/model';
import { spanOf, type Day } from '@studio/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '../../../components/Txt';
import { useStudio } from '../../../hooks/copy';
import { colors } from '../../../theme/colors';
import { radius, size } from '../../../theme/metrics';
import { boxOf, type Scale } from './geometry';
import type { Preview } from './useDrag';

type DragPreviewProps = Preview & { day: Day; stations: Station[]; scale: Scale };

/** Where the dragged booking would land, and what is in its way. */
export function DragPreview({
  booking,
  to,
  obstacle,
  day,
  stations,
  scale,
}: DragPreviewProps): ReactElement | null {
  const { timezone } = useStudio();
  const [piece] = piecesOn(day, [{ ...booking, ...to }], timezone);
  if (!piece) return null;
  const left = stations.findIndex(({ id }) => id === to.stationId) * scale.column;
  const backgroundColor = obstacle === undefined ? colors.coffee : colors.danger;
  return (
    <View
      testID="drag-preview"
      style={[styles.preview, boxOf(piece, scale), { left, width: scale.column, backgroundColor }]}
    >
      <Txt kind="caption" color={colors.onCoffee}>
        {formatSpan(spanOf(to), timezone)}
      </Txt>
      <Txt kind="section" color={colors.onCoffee}>
        {obstacle === undefined ? booking.plate : `Busy: ${obstacle}`}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    minHeight: size.target,
    padding: 6,
    borderRadius: radius.well,
    opacity: 0.92,
    pointerEvents: 'none',
  },
});
