import type { ImportResult } from '@studio/core/imports/api';
import { countOf, formatCount, joinParts } from '@studio/core/wording';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Figures } from '../../components/Figures';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

const PROBLEMS_AT_ONCE = 30;

export function ImportOutcome({ result }: { result: ImportResult }): ReactElement {
  const { created, vehicles, skipped, problems, preview } = result;
  const [shown, setShown] = useState(PROBLEMS_AT_ONCE);
  return (
    <>
      <Figures
        figures={[
          { label: 'New customers', value: formatCount(created) },
          { label: 'New vehicles', value: formatCount(vehicles) },
          { label: 'Already here', value: formatCount(skipped) },
        ]}
      />
      {problems.length > 0 && (
        <Section title={countOf(problems.length, 'problem')}>
          <Group>
            {problems.slice(0, shown).map(({ row, message }, index) => (
              <ListRow key={index} title={`Row ${row}`} detail={message} />
            ))}
          </Group>
          {problems.length > shown && (
            <Button kind="link" label="Show more" onPress={() => setShown(shown * 3)} />
          )}
        </Section>
      )}
      {preview.length > 0 && (
        <Section title="The first customers, as stored">
          <Group>
            {preview.map(({ name, phone, email, plates }, index) => (
              <ListRow key={index} title={name} detail={joinParts(phone, email, ...plates)} />
            ))}
          </Group>
        </Section>
      )}
    </>
  );
}
