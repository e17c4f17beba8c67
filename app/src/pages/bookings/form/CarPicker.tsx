import type { BookedCar } from '@studio/core/bookings/draft';
import type { Customer } from '@studio/core/customers/model';
import { makeAndModel, type Vehicle } from '@studio/core/vehicles/model';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { CarSearch } from '../../../components/CarSearch';
import { Txt } from '../../../components/Txt';
import { useTable } from '../../../hooks/copy';
import { CarRow } from '../CarRow';
import { NewCarForm } from './NewCarForm';

type Props = { firstOwner: Customer | undefined; allowWalkIn: boolean; onPick: (car: BookedCar) => void };

/** Search; then, where needed, one of the customer's cars or a new one. */
export function CarPicker({ firstOwner, allowWalkIn, onPick }: Props): ReactElement {
  const vehicles = useTable('vehicles');
  const [{ owner, typed }, setStep] = useState<{ owner?: Customer; typed?: string }>({ owner: firstOwner });
  const carsOf = ({ id }: Customer): Vehicle[] =>
    [...vehicles.values()].filter(({ customerId, archived }) => customerId === id && !archived);
  const pick = ({ id, customerId }: Vehicle): void => onPick({ customerId, vehicleId: id });

  function found({ customer, vehicle }: { customer: Customer; vehicle?: Vehicle }): void {
    const cars = carsOf(customer);
    const car = vehicle ?? (cars.length === 1 ? cars[0] : undefined);
    if (car) pick(car);
    else setStep({ owner: customer, typed: cars.length === 0 ? '' : undefined });
  }

  if (!owner && typed === undefined)
    return (
      <>
        <CarSearch onPick={found} onAdd={(text) => setStep({ typed: text })} />
        {allowWalkIn && <Button kind="secondary" label="Walk-in" onPress={() => setStep({ typed: '' })} />}
      </>
    );

  return (
    <>
      {owner && typed === undefined ? (
        <>
          <Txt kind="strong">{owner.name}</Txt>
          {carsOf(owner).map((car) => (
            <CarRow key={car.id} plate={car.plate} name={makeAndModel(car)} onPress={() => pick(car)} />
          ))}
          <Button kind="secondary" label="Add a vehicle" onPress={() => setStep({ owner, typed: '' })} />
        </>
      ) : (
        <NewCarForm firstOwner={owner} typed={typed ?? ''} allowWalkIn={allowWalkIn} onPick={onPick} />
      )}
      <Button kind="link" label="Back to search" onPress={() => setStep({})} />
    </>
  );
}
