import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { colors } from '../theme/colors';
import { ListRow } from './ListRow';

export type SwitchRowProps = {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

// react-native-web names the thumb of a switch that is on separately.
const THUMB = { thumbColor: colors.card, activeThumbColor: colors.card };

export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={label}
      detail={detail}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.accent, false: colors.secondary }}
          {...THUMB}
        />
      }
    />
  );
}
