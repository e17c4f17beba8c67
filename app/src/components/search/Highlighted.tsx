import { highlight, type HighlightAs } from '@studio/core/search/highlight';
import type { Query } from '@studio/core/search/query';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors } from '../../theme/colors';

export type HighlightedProps = { text: string; as: HighlightAs; query?: Query };

/** Goes inside a `Txt`. Without a query the text stays plain. */
export function Highlighted({ text, as, query }: HighlightedProps): ReactElement {
  const pieces = query ? highlight(text, query, as) : [{ text, marked: false }];
  return (
    <>
      {pieces.map((piece, at) =>
        piece.marked ? (
          <Text key={at} style={styles.mark}>
            {piece.text}
          </Text>
        ) : (
          piece.text
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({ mark: { color: colors.accentText, backgroundColor: colors.accentWash } });
