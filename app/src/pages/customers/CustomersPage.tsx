import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { CustomerFilter } from '@studio/core/search/browse';
import { countOf, joinParts } from '@studio/core/wording';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import People from 'iconsax-react-nativejs/dist/esm/People';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/search/SearchBox';
import { Txt } from '../../components/Txt';
import { useCustomersLoaded, useTable } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { layout, space } from '../../theme/metrics';
import { CustomerRow } from './CustomerRow';
import { FilterChips } from './FilterChips';
import { LetterIndex } from './LetterIndex';
import { LONG_LIST, type ListItem } from './listItems';
import { useCustomerList } from './useCustomerList';

const KEEP_OFFSET = { disabled: true };
const keyOf = (item: ListItem): string => item.key;
const kindOf = (item: ListItem): string => item.kind;

function Customers(): ReactElement {
  const nav = useNav();
  const paddingBottom = useTabBarClearance();
  const list = useRef<FlashListRef<ListItem>>(null);
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<CustomerFilter>('all');
  const { items, query, settled, presence, now, filtered } = useCustomerList(typed, filter);
  const searching = query.text !== '';

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query.text, filter]);

  const renderItem = ({ item }: { item: ListItem }): ReactElement =>
    item.kind === 'customer' ? (
      <CustomerRow
        match={item.match}
        query={query}
        presence={presence.get(item.match.entry.customer.id)}
        now={now}
      />
    ) : (
      <Txt kind="section" role="heading" aria-level={2} style={styles.heading}>
        {item.title}
      </Txt>
    );

  const nobody = searching ? (
    <EmptyState
      icon={SearchNormal1}
      title="No match"
      text="Try part of the name, phone, plate, VIN or email."
    />
  ) : (
    <EmptyState
      icon={People}
      title="Nobody fits this filter"
      action={{ label: 'Show everyone', onPress: () => setFilter('all') }}
    />
  );
  const addTyped = (
    <Button
      kind="link"
      label={`Add “${typed.trim()}” as a new customer`}
      onPress={() => nav.navigate('CustomerForm', { typed: typed.trim() })}
    />
  );

  return (
    <>
      <View style={[layout.row, styles.search]}>
        <View style={layout.fill}>
          <SearchBox
            label="Search customers"
            placeholder="Name, phone or plate"
            value={typed}
            onChange={setTyped}
          />
        </View>
        {!searching && filtered >= LONG_LIST && (
          <LetterIndex items={items} onJump={(index) => void list.current?.scrollToIndex({ index })} />
        )}
      </View>
      {!searching && <FilterChips value={filter} onChange={setFilter} />}
      <FlashList
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={kindOf}
        maintainVisibleContentPosition={KEEP_OFFSET}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={settled || !searching ? nobody : null}
        ListFooterComponent={searching ? addTyped : null}
        contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom }}
      />
    </>
  );
}

export function CustomersPage(): ReactElement {
  const nav = useNav();
  const loaded = useCustomersLoaded();
  const customers = useTable('customers').size;
  const vehicles = useTable('vehicles').size;
  const add = (): void => nav.navigate('CustomerForm', {});

  return (
    <Screen
      fixed
      title="Customers"
      subtitle={joinParts(
        countOf(customers, 'customer'),
        loaded ? countOf(vehicles, 'vehicle') : 'still loading',
      )}
      actions={<RoundButton primary icon={Add} label="Add customer" onPress={add} />}
    >
      {customers > 0 && <Customers />}
      {customers === 0 && !loaded && <Loading />}
      {customers === 0 && loaded && (
        <EmptyState
          icon={People}
          title="Add your first customer"
          text="Then a few letters of a name, phone or plate will find any car."
          action={{ label: 'New customer', onPress: add }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.tight },
  heading: { paddingLeft: 4, paddingTop: 6, paddingBottom: space.tight },
});
