import DateTimePicker from '@react-native-community/datetimepicker';
import { formatDay } from '@studio/core/time';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { Txt } from './Txt';
import { useFieldStyle } from './useFieldStyle';
import type { WhenInputProps } from './whenInputProps';

export function WhenInput({ mode, label, value, onChange, error }: WhenInputProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const isDate = mode === 'date';
  const shown = isDate ? formatDay(value, 'ddd D MMM YYYY') : value;
  const inSheet = Platform.OS === 'ios';

  // The picker runs in UTC, so that the phone's own time zone never shifts the studio's wall clock.
  const picker = (
    <DateTimePicker
      mode={mode}
      display={inSheet ? (isDate ? 'inline' : 'spinner') : 'default'}
      timeZoneName="UTC"
      is24Hour
      value={new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`)}
      onValueChange={(_event, picked) => {
        if (!inSheet) close();
        onChange(isDate ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16));
      }}
      onDismiss={close}
    />
  );

  return (
    <>
      <Tap
        aria-label={`${label}, ${shown}`}
        onPress={() => setOpen(true)}
        style={[useFieldStyle(open, error !== undefined), { justifyContent: 'center' }]}
      >
        <Txt>{shown}</Txt>
      </Tap>
      {inSheet ? (
        <Sheet open={open} title={label} onClose={close}>
          {picker}
          <Button label="Done" onPress={close} />
        </Sheet>
      ) : (
        open && picker
      )}
    </>
  );
}
