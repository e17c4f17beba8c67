import Car from 'iconsax-react-nativejs/dist/esm/Car';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { PlateTag } from '../../components/PlateTag';
import { Txt } from '../../components/Txt';
import { layout } from '../../theme/metrics';

type Props = { plate: string; name?: string; detail?: string; onPress?: () => void };

export function CarRow({ plate, name, detail, onPress }: Props): ReactElement {
  const title = (
    <View style={layout.wrap}>
      <PlateTag>{plate}</PlateTag>
      {name ? <Txt kind="strong">{name}</Txt> : null}
    </View>
  );
  return <ListRow icon={Car} title={title} detail={detail} onPress={onPress} />;
}
