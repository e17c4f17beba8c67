import { formatDay, type Day } from '@studio/core/time';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { Sheet } from '../../components/Sheet';

type DateSheetProps = { day: Day; onPick: (day: Day) => void; onClose: () => void };

export function DateSheet({ day, onPick, onClose }: DateSheetProps): ReactElement {
  const [wanted, setWanted] = useState(day);
  return (
    <Sheet open title="Go to date" onClose={onClose}>
      <Card>
        <DateField mode="date" label="Date" value={wanted} onChange={setWanted} />
      </Card>
      <Button label="Show" summary={formatDay(wanted)} onPress={() => onPick(wanted)} />
    </Sheet>
  );
}
