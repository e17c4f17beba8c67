import type { Customer } from '@studio/core/customers/model';
import type { ReactElement } from 'react';
import { CarSearch } from '../../components/CarSearch';
import { Sheet } from '../../components/Sheet';
import { toast } from '../../components/toast';

type CustomerPickerProps = {
  open: boolean;
  title: string;
  /** The one who cannot be chosen. */
  currentId: string;
  onPick: (customer: Customer) => void;
  onClose: () => void;
};

export function CustomerPicker({ currentId, onPick, ...sheet }: CustomerPickerProps): ReactElement {
  return (
    <Sheet tall {...sheet}>
      <CarSearch
        onPick={({ customer }) => {
          if (customer.id === currentId) return toast('Choose a different customer');
          sheet.onClose();
          onPick(customer);
        }}
      />
    </Sheet>
  );
}
