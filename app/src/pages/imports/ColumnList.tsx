import type { ImportResult } from '@studio/core/imports/api';
import { importField, labelOf } from '@studio/core/imports/columns';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Choice } from '../../components/Choice';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';

export type ColumnListProps = { columns: ImportResult['columns']; onChange: (fields: string) => void };

const LEFT_OUT = 'Left out';
const OPTIONS = [
  { value: '', label: LEFT_OUT },
  ...importField.options.map((value) => ({ value, label: labelOf(value) })),
];

export function ColumnList({ columns, onChange }: ColumnListProps): ReactElement {
  const [open, setOpen] = useState(-1);
  const assign = (chosen: string): void => {
    setOpen(-1);
    onChange(columns.map(({ field }, index) => (index === open ? chosen : field)).join(','));
  };
  return (
    <Section title="Columns">
      <Group>
        {columns.map(({ header, field }, index) => (
          <ListRow
            key={index}
            title={header || `Column ${index + 1}`}
            trailing={<Badge label={field ? labelOf(field) : LEFT_OUT} tone={field ? 'info' : 'neutral'} />}
            onPress={() => setOpen(index)}
          />
        ))}
      </Group>
      <Sheet open={open >= 0} title={columns[open]?.header || 'Column'} onClose={() => setOpen(-1)}>
        <Choice label="Import as" options={OPTIONS} value={columns[open]?.field ?? ''} onChange={assign} />
      </Sheet>
    </Section>
  );
}
