import { dayOf, formatDay, type Day } from '@studio/core/time';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { WhenInput } from '../../components/WhenInput';
import { useStudio } from '../../hooks/copy';
import type { Binding } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { layout } from '../../theme/metrics';

/** Holidays and other single days off. Past ones are kept, but not listed. */
export function ClosedDays({ value, onChange, error }: Binding<Day[]>): ReactElement {
  const today = dayOf(useNow(), useStudio().timezone);
  const [picked, setPicked] = useState(today);
  const coming = value.filter((day) => day >= today);
  return (
    <Section title="Closed days">
      <View style={layout.row}>
        <View style={layout.fill}>
          <WhenInput mode="date" label="Day to close" value={picked} onChange={setPicked} />
        </View>
        <RoundButton
          primary
          icon={Add}
          label="Add closed day"
          disabled={picked < today || value.includes(picked)}
          onPress={() => onChange([...value, picked].sort())}
        />
      </View>
      {error ? <Txt kind="error">{error}</Txt> : null}
      {coming.length === 0 ? (
        <Txt kind="secondary">Choose a holiday or another day off, then tap +.</Txt>
      ) : (
        <Group>
          {coming.map((day) => (
            <ListRow
              key={day}
              title={formatDay(day, 'dddd D MMMM YYYY')}
              trailing={
                <RoundButton
                  icon={Trash}
                  label={`Reopen ${formatDay(day, 'D MMMM YYYY')}`}
                  onPress={() => onChange(value.filter((other) => other !== day))}
                />
              }
            />
          ))}
        </Group>
      )}
    </Section>
  );
}
