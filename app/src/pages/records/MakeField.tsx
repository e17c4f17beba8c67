import { suggestMakes } from '@studio/core/vehicles/makes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import type { Binding } from '../../hooks/useForm';
import { layout } from '../../theme/metrics';

export function MakeField(binding: Binding<string>): ReactElement {
  const makes = suggestMakes(binding.value);
  return (
    <>
      <Field label="Make" autoCapitalize="words" autoCorrect={false} {...binding} />
      {makes.length > 0 && (
        <View style={layout.wrap}>
          {makes.map((make) => (
            <Chip key={make} label={make} onPress={() => binding.onChange(make)} />
          ))}
        </View>
      )}
    </>
  );
}
