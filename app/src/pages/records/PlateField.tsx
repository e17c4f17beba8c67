import { makeAndModel, type Vehicle } from '@studio/core/vehicles/model';
import { joinParts } from '@studio/core/wording';
import type { ReactElement, ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { useRow } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';
import type { Binding } from '../../hooks/useForm';

type PlateFieldProps = Binding<string> & {
  /** The vehicle that has this plate already. */
  holder: Vehicle | undefined;
  /** Further ways out of a duplicate. */
  children?: ReactNode;
};

export function PlateField({ holder, children, ...binding }: PlateFieldProps): ReactElement {
  const nav = useNav();
  const owner = useRow('customers', holder?.customerId);
  return (
    <>
      <Field label="Plate" autoCapitalize="characters" autoCorrect={false} {...binding} />
      {holder && (
        <Notice
          title={`${holder.plate} is already on file`}
          text={joinParts(makeAndModel(holder), owner?.name)}
        >
          <Chip
            selected
            label="Open existing"
            onPress={() => nav.push('Vehicle', { vehicleId: holder.id })}
          />
          {children}
        </Notice>
      )}
    </>
  );
}
