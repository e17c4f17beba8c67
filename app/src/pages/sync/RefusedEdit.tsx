import type { Problem } from '@studio/core/contract/problem';
import { formatTime } from '@studio/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Txt } from '../../components/Txt';
import { useRow, useStudio } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';
import { useAppDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { settleEdit } from '../../redux/outbox/actions';
import { keepingMine, keepingTheirs, movedTo, unchanged, type Revision } from '../../redux/outbox/revisions';
import type { Edit } from '../../redux/outbox/slice';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/metrics';
import { EditSides } from './EditSides';

type Way = { label: string; onPress: () => void };
export type RefusedEditProps = { edit: Edit; problem: Problem };

/** The ways out of a refusal, the likeliest first. */
function useWaysOut({ edit, problem }: RefusedEditProps): Way[] {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const { run } = useAction();
  const { timezone } = useStudio();
  const booking = useRow('bookings', edit.effects.find(({ table }) => table === 'bookings')?.id);
  const settle = (label: string, revision: Revision | null): Way => ({
    label,
    onPress: () => run(() => dispatch(settleEdit(edit, revision))),
  });
  const discard = settle('Discard my edit', null);
  const retry = settle('Try again', unchanged(edit));
  const slot = problem.nextFreeSlot as { start: string; end: string } | null | undefined;
  const { code, vehicleId } = problem;

  if (code === 'edit_conflict')
    return [settle('Keep mine', keepingMine(edit)), settle('Keep theirs', keepingTheirs(edit))];
  if (code === 'station_busy' && slot && booking) {
    const when = formatTime(Date.parse(slot.start), timezone);
    return [settle(`Move to ${when}`, movedTo(edit, slot, `Move ${booking.plate} to ${when}`)), discard];
  }
  if (code === 'duplicate_plate' && typeof vehicleId === 'string') {
    const open = (): void => navigation.navigate('Vehicle', { vehicleId });
    return [{ label: 'Open that vehicle', onPress: open }, retry, discard];
  }
  return code === 'not_found' ? [discard] : [retry, discard];
}

export function RefusedEdit({ edit, problem }: RefusedEditProps): ReactElement {
  const ways = useWaysOut({ edit, problem });
  return (
    <Card>
      <View>
        <Txt kind="strong">{edit.label}</Txt>
        <Txt kind="secondary" color={colors.danger}>
          {problem.message}
        </Txt>
      </View>
      <EditSides edit={edit} />
      <View style={layout.wrap}>
        {ways.map((way, index) => (
          <Chip key={way.label} selected={index === 0} {...way} />
        ))}
      </View>
    </Card>
  );
}
