import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { layout, size } from '../../theme/metrics';
import type { ListItem } from './listItems';

export type LetterIndexProps = { items: ListItem[]; onJump: (index: number) => void };

function Letters({ items, onJump }: LetterIndexProps): ReactElement {
  const starts = new Map<string, number>();
  items.forEach((item, index) => {
    if (item.kind === 'letter' && !starts.has(item.title)) starts.set(item.title, index);
  });
  return (
    <View style={layout.wrap}>
      {[...starts].map(([letter, index]) => (
        <View key={letter} style={styles.letter}>
          <Chip label={letter} onPress={() => onJump(index)} />
        </View>
      ))}
    </View>
  );
}

/** A grid of letters in a sheet, since a rail down the list's edge is too fine for wet fingers. */
export function LetterIndex({ items, onJump }: LetterIndexProps): ReactElement {
  const [open, setOpen] = useState(false);
  const jump = (index: number): void => {
    setOpen(false);
    onJump(index);
  };
  return (
    <>
      <Chip label="A–Z" onPress={() => setOpen(true)} />
      <Sheet open={open} title="Jump to a letter" onClose={() => setOpen(false)}>
        <Letters items={items} onJump={jump} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ letter: { minWidth: size.field } });
