import { useRoute } from '@react-navigation/native';
import { dayOf, formatTime } from '@studio/core/time';
import { countOf, joinParts } from '@studio/core/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline, useStudio } from '../hooks/copy';
import { useNav } from '../hooks/navigation';
import { useAppSelector } from '../hooks/store';
import { useNow } from '../hooks/useNow';
import { isWaiting } from '../redux/outbox/order';
import { tones, type Tone } from '../theme/colors';
import { layout, radius, size, space } from '../theme/metrics';
import { Tap } from './Tap';
import { Txt } from './Txt';

type StripProps = { tone: Tone; text: string; link?: string };

function Strip({ tone, text, link }: StripProps): ReactElement {
  const navigation = useNav();
  const onList = useRoute().name === 'NeedsAttention';
  const { ink, wash } = tones[tone];
  const style = [layout.row, styles.strip, { backgroundColor: wash }];
  const words = (
    <Txt kind="caption" color={ink} style={layout.fill} aria-live="polite">
      {text}
    </Txt>
  );
  if (!link || onList) return <View style={style}>{words}</View>;
  return (
    <Tap onPress={() => navigation.navigate('NeedsAttention')} style={[style, styles.target]}>
      {words}
      <Txt kind="caption" color={ink} style={styles.link}>
        {link}
      </Txt>
    </Tap>
  );
}

function OfflineStrip(): ReactElement {
  const { timezone } = useStudio();
  const today = dayOf(useNow(), timezone);
  const syncedAt = useAppSelector((state) => state.copy.syncedAt);
  const waiting = useAppSelector((state) => state.outbox.filter(isWaiting).length);
  const when =
    syncedAt && formatTime(syncedAt, timezone, dayOf(syncedAt, timezone) === today ? 'HH:mm' : undefined);
  return (
    <Strip
      tone="warning"
      text={joinParts('Offline', when && `synced ${when}`, waiting && `${countOf(waiting, 'edit')} waiting`)}
      link={waiting ? 'View' : undefined}
    />
  );
}

/** Says when the screen may be out of date, or an edit has not gone through. Otherwise it takes no room. */
export function SyncBanner(): ReactElement {
  const online = useOnline();
  const refused = useAppSelector((state) => state.outbox.filter((edit) => edit.problem).length);
  const diskFull = useAppSelector((state) => state.session.copySaveFailed);
  const unreadable = useAppSelector((state) => state.session.outboxUnreadable);
  return (
    <>
      {!online && <OfflineStrip />}
      {refused > 0 && (
        <Strip
          tone="danger"
          text={`${countOf(refused, 'edit needs', 'edits need')} attention`}
          link="Review"
        />
      )}
      {diskFull && <Strip tone="danger" text="Storage is full. Free some space to keep working offline." />}
      {unreadable && (
        <Strip tone="danger" text="Unsent edits could not be read. Check your latest changes." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginHorizontal: space.gutter,
    marginBottom: space.tight,
    paddingHorizontal: space.card,
    paddingVertical: space.tight,
    borderRadius: radius.well,
  },
  target: { minHeight: size.target },
  link: { fontWeight: '700' },
});
