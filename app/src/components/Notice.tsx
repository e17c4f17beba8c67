import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../theme/colors';
import { layout, radius, space } from '../theme/metrics';
import { OnCard } from './Card';
import { Txt } from './Txt';

export type NoticeProps = {
  tone?: Tone;
  title?: string;
  text?: string;
  /** Chips that lead out of it. */
  children?: ReactNode;
};

/** A tinted panel for a pinned note, a warning or an error. */
export function Notice({ tone = 'warning', title, text, children }: NoticeProps): ReactElement {
  const { ink, wash } = tones[tone];
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: wash }]}>
      {title ? (
        <Txt kind="strong" color={ink} style={styles.title}>
          {title}
        </Txt>
      ) : null}
      {text ? (
        <Txt kind={title ? 'secondary' : 'section'} color={ink}>
          {text}
        </Txt>
      ) : null}
      {children ? (
        <OnCard value={false}>
          <View style={[layout.wrap, styles.actions]}>{children}</View>
        </OnCard>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.row, paddingHorizontal: space.card, paddingVertical: 12, gap: 3 },
  title: { fontWeight: '700' },
  actions: { marginTop: 6 },
});
