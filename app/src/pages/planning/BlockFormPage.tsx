import { blockInput, createBlock, removeBlock, updateBlock } from '@studio/core/blocks/api';
import { STATION_BUSY } from '@studio/core/bookings/api';
import { formatSpan } from '@studio/core/calendar/layout';
import { changesTo } from '@studio/core/contract/edits';
import { nextQuarterHour } from '@studio/core/planning/freeSlots';
import { formatDuration, HOUR, MINUTE, overlaps, spanOf, toIso } from '@studio/core/time';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Choice } from '../../components/Choice';
import { confirm } from '../../components/confirm';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { toast } from '../../components/toast';
import { useRow, useStudio } from '../../hooks/copy';
import { useNav, type PageProps } from '../../hooks/navigation';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { newId } from '../../infrastructure/ids';
import { selectStations } from '../../redux/copy/selectors';
import { submit } from '../../redux/writes';
import { layout } from '../../theme/metrics';
import { MomentField } from './MomentField';
import { useOccupants } from './useOccupants';

const USUAL_REASONS = ['Lunch', 'Repairs', 'Cleaning'];

export function BlockFormPage({ route: { params } }: PageProps<'BlockForm'>): ReactElement {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const { timezone } = useStudio();
  const stations = useAppSelector(selectStations).filter((station) => station.active);
  const removal = useAction();
  // As it was when the screen opened, so that a colleague's change shows as a clash of edits.
  const [saved] = useState(useRow('blocks', params.blockId));
  const [initial] = useState(() => {
    const start = params.start ? Date.parse(params.start) : nextQuarterHour(Date.now());
    const stationId = params.stationId ?? stations[0]?.id ?? '';
    return saved ?? { id: newId(), label: '', stationId, start: toIso(start), end: toIso(start + HOUR) };
  });

  const form = useForm({
    initial,
    schema: blockInput,
    async onSubmit(block) {
      if (saved) {
        const { set, was } = changesTo(saved, block);
        await dispatch(submit(updateBlock, { params: { id: saved.id }, body: { ...set, was } }));
      } else await dispatch(submit(createBlock, { body: block }));
      toast('Time blocked');
      nav.goBack();
    },
  });

  const span = spanOf(form.values);
  const length = span.end - span.start;
  const inTheWay = useOccupants().find(
    (other) => other.stationId === form.values.stationId && other.id !== initial.id && overlaps(other, span),
  );

  async function remove(): Promise<void> {
    const question = { title: `Remove “${initial.label}”?`, text: 'The time can be booked again.' };
    if (!(await confirm({ ...question, confirmLabel: 'Remove', danger: true }))) return;
    await dispatch(submit(removeBlock, { params: { id: initial.id } }));
    toast('Blocked time removed');
    nav.goBack();
  }

  return (
    <FormScreen
      title={saved ? 'Blocked time' : 'Block time'}
      subtitle="The station takes no bookings meanwhile"
      form={{ ...form, dirty: form.dirty && !removal.busy }}
      summary={length > 0 ? formatDuration(Math.round(length / MINUTE)) : undefined}
    >
      <Field label="Reason" {...form.bind('label')} />
      <View style={layout.wrap}>
        {USUAL_REASONS.map((label) => (
          <Chip
            key={label}
            label={label}
            selected={label === form.values.label}
            onPress={() => form.set({ label })}
          />
        ))}
      </View>
      <Choice
        label="Station"
        options={stations.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.bind('stationId')}
      />
      <MomentField
        label="Start"
        {...form.bind('start')}
        onChange={(start) => form.set({ start, end: toIso(Date.parse(start) + length) })}
      />
      <MomentField label="End" {...form.bind('end')} />
      {inTheWay && (
        <Notice title={STATION_BUSY} text={`${inTheWay.name}, ${formatSpan(inTheWay, timezone)}`} />
      )}
      {saved && (
        <Button
          label="Remove blocked time"
          kind="danger"
          icon={Trash}
          busy={removal.busy}
          onPress={() => removal.run(remove)}
        />
      )}
    </FormScreen>
  );
}
