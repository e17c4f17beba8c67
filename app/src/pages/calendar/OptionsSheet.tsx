import { daySheet } from '@studio/core/calendar/daySheet';
import { formatDay, type Day } from '@studio/core/time';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Printer from 'iconsax-react-nativejs/dist/esm/Printer';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Choice } from '../../components/Choice';
import { Group } from '../../components/Group';
import { Labelled } from '../../components/Labelled';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useStudio } from '../../hooks/copy';
import { useAction } from '../../hooks/useAction';
import { printPage } from '../../infrastructure/print';
import { layout } from '../../theme/metrics';
import type { Agenda } from './useAgenda';
import { ZOOMS, type Preferences } from './usePreferences';

type OptionsSheetProps = {
  day: Day;
  agenda: Agenda;
  preferences: Preferences;
  onChange: (change: Partial<Preferences>) => void;
  onFindSlot: () => void;
  onBlockTime: () => void;
  onClose: () => void;
};

export function OptionsSheet({
  day,
  agenda,
  preferences,
  onChange,
  onFindSlot,
  onBlockTime,
  onClose,
}: OptionsSheetProps): ReactElement {
  const studio = useStudio();
  const printing = useAction();
  const chosen = preferences.stationIds.filter((id) =>
    agenda.allStations.some((station) => station.id === id),
  );
  const toggle = (id: string): void =>
    onChange({ stationIds: chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id] });

  return (
    <Sheet open title="Calendar options" onClose={onClose}>
      <Labelled label="Stations">
        <View style={layout.wrap}>
          <Chip
            role="checkbox"
            label="All stations"
            selected={chosen.length === 0}
            onPress={() => onChange({ stationIds: [] })}
          />
          {agenda.allStations.map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              selected={chosen.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
        </View>
      </Labelled>
      <Choice
        label="Day zoom"
        options={ZOOMS}
        value={preferences.hourHeight}
        onChange={(hourHeight) => onChange({ hourHeight })}
      />
      <SwitchRow
        label="Show cancelled"
        value={preferences.showCancelled}
        onChange={(showCancelled) => onChange({ showCancelled })}
      />
      <Group>
        <ListRow icon={Clock} title="Find a slot" onPress={onFindSlot} />
        <ListRow icon={Slash} title="Block time" onPress={onBlockTime} />
        {agenda.state === 'ready' && (
          <ListRow
            icon={Printer}
            title="Print day sheet"
            detail={formatDay(day)}
            onPress={() => printing.run(() => printPage(daySheet({ ...agenda, studio, day })))}
          />
        )}
      </Group>
    </Sheet>
  );
}
