import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { useCustomersLoaded } from '../../hooks/copy';

export function MissingRecord({ title }: { title: string }): ReactElement {
  const loaded = useCustomersLoaded();
  return (
    <Screen title={title}>
      {loaded ? (
        <EmptyState
          icon={SearchNormal1}
          title="This record is gone"
          text="It was merged or removed. Go back and search by name or plate."
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
