import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarClearance } from '../hooks/useTabBarClearance';
import { colors } from '../theme/colors';
import { layout, size, space } from '../theme/metrics';
import { Backdrop } from './Backdrop';
import { Header, type HeaderProps } from './Header';
import { SyncBanner } from './SyncBanner';

export type ScreenProps = Omit<HeaderProps, 'back'> & {
  children?: ReactNode;
  /** Pinned to the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** The content fills the screen without padding and does its own scrolling. See `useTabBarClearance`. */
  fixed?: boolean;
  width?: 'form' | 'page' | 'full';
};

/** The frame of every signed-in screen. */
export function Screen({ children, footer, fixed, width = 'page', ...header }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useTabBarClearance();
  const onTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [scrolled, setScrolled] = useState(false);
  const column = [styles.column, width !== 'full' && { maxWidth: size[width] + 2 * space.gutter }];

  const head = (
    <View style={{ paddingTop: top }}>
      {scrolled && <BlurView tint="light" intensity={90} style={StyleSheet.absoluteFill} />}
      <View style={column}>
        <Header {...header} back={!onTab} />
        <SyncBanner />
      </View>
    </View>
  );

  return (
    <View style={styles.page}>
      <Backdrop />
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, { marginLeft: left, marginRight: right }]}
      >
        {fixed ? (
          <>
            {head}
            <View style={[layout.fill, column]}>{children}</View>
          </>
        ) : (
          <ScrollView
            stickyHeaderIndices={[0]}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 4)}
          >
            {head}
            <View style={[column, styles.padded, { paddingBottom: footer ? space.gap : bottom }]}>
              {children}
            </View>
          </ScrollView>
        )}
        {footer ? (
          <View style={[column, styles.padded, styles.footer, { paddingBottom: bottom }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  padded: { paddingHorizontal: space.gutter, paddingTop: 4, gap: space.gap },
  footer: { paddingTop: space.tight, gap: space.tight },
});
