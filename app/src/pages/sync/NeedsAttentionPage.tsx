import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Txt } from '../../components/Txt';
import { useAppSelector } from '../../hooks/store';
import { heldEdits, isWaiting } from '../../redux/outbox/order';
import { RefusedEdit } from './RefusedEdit';

export function NeedsAttentionPage(): ReactElement {
  const edits = useAppSelector((state) => state.outbox);
  const waiting = edits.filter(isWaiting);
  const held = heldEdits(edits);
  return (
    <Screen title="Needs attention">
      {edits.map((edit) => edit.problem && <RefusedEdit key={edit.key} edit={edit} problem={edit.problem} />)}
      {waiting.map((edit) => (
        <Card key={edit.key}>
          <Txt kind="strong">{edit.label}</Txt>
          <Txt kind="secondary">
            {held.includes(edit)
              ? 'Held until you settle the edit that it builds on.'
              : 'Saved on this phone. It is sent as soon as the server can be reached.'}
          </Txt>
        </Card>
      ))}
      {edits.every((edit) => edit.appliedAt !== undefined) && (
        <EmptyState icon={TickCircle} title="All settled" text="No edits are waiting on this phone." />
      )}
    </Screen>
  );
}
