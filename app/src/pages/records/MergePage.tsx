import { mergeCustomer, mergedDetails } from '@studio/core/customers/merge';
import type { Customer } from '@studio/core/customers/model';
import { countOf, joinParts } from '@studio/core/wording';
import Car from 'iconsax-react-nativejs/dist/esm/Car';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { toast } from '../../components/toast';
import { useRow } from '../../hooks/copy';
import { useNav, type PageProps } from '../../hooks/navigation';
import { useAppDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { submit } from '../../redux/writes';
import { contactLine } from './contacts';
import { useVehiclesOf } from './hooks';
import { MissingRecord } from './MissingRecord';

export function MergePage({ route }: PageProps<'Merge'>): ReactElement {
  const { customerId, duplicateId } = route.params;
  const nav = useNav();
  const dispatch = useAppDispatch();
  const action = useAction();
  const [swapped, setSwapped] = useState(false);
  const first = useRow('customers', customerId);
  const second = useRow('customers', duplicateId);
  const vehicles = [...useVehiclesOf(customerId), ...useVehiclesOf(duplicateId)];
  if (!first || !second) return <MissingRecord title="Merge" />;

  const [kept, duplicate]: [Customer, Customer] = swapped ? [second, first] : [first, second];
  const merged = mergedDetails(kept, duplicate);
  const merge = (): void =>
    action.run(async () => {
      await dispatch(submit(mergeCustomer, { params: { id: kept.id }, body: { duplicateId: duplicate.id } }));
      toast(`Merged into ${merged.name}`);
      if (nav.getState().routes.at(-2)?.name === 'Customer') nav.popTo('Customer', { customerId: kept.id });
      else nav.goBack();
    });
  return (
    <Screen
      title="Merge"
      subtitle="Two records become one. This cannot be undone."
      width="form"
      footer={<Button label="Merge customers" busy={action.busy} onPress={merge} />}
    >
      <Section title="What will be kept">
        <Group>
          <ListRow
            icon={User}
            title={merged.name}
            detail={joinParts(
              contactLine(merged),
              countOf(kept.visits + duplicate.visits, 'visit'),
              merged.marketingConsent ? 'Agreed to marketing' : 'No marketing consent',
            )}
          />
          <ListRow
            icon={Car}
            title={`${countOf(vehicles.length, 'vehicle')} and all bookings`}
            detail={vehicles.map(({ plate }) => plate).join(', ')}
          />
        </Group>
        {merged.notes ? <Notice title="Pinned note" text={merged.notes} /> : null}
      </Section>
      <Section title="Leaves the list">
        <ListRow icon={Trash} tone="neutral" title={duplicate.name} detail={contactLine(duplicate)} />
      </Section>
      <Button kind="link" label="Keep the other record instead" onPress={() => setSwapped(!swapped)} />
    </Screen>
  );
}
