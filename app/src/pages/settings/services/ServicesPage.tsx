import { formatMoney } from '@studio/core/money';
import { formatDuration } from '@studio/core/time';
import { joinParts } from '@studio/core/wording';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { useStudio } from '../../../hooks/copy';
import { useNav } from '../../../hooks/navigation';
import { useAppSelector } from '../../../hooks/store';
import { selectServices } from '../../../redux/copy/selectors';

export function ServicesPage(): ReactElement {
  const nav = useNav();
  const { currency } = useStudio();
  const services = useAppSelector(selectServices);
  return (
    <Screen
      title="Services"
      subtitle="Prices include VAT"
      footer={<Button label="Add service" icon={Add} onPress={() => nav.navigate('ServiceForm', {})} />}
    >
      {services.length === 0 ? (
        <EmptyState
          icon={Drop}
          title="Add your first service"
          text="Its duration sets how long a booking holds a station."
        />
      ) : (
        <Group>
          {services.map((service) => (
            <ListRow
              key={service.id}
              title={service.name}
              detail={joinParts(formatDuration(service.durationMin), formatMoney(service.price, currency))}
              trailing={!service.active && <Badge label="Inactive" />}
              onPress={() => nav.navigate('ServiceForm', { serviceId: service.id })}
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}
