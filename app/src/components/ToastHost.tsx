import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors } from '../theme/colors';
import { layout, radius, size, space } from '../theme/metrics';
import { Tap } from './Tap';
import type { ToastOptions } from './toast';
import { Txt } from './Txt';

const CONFIG: ToastConfig = {
  notice: ({ text1, isVisible, hide, props: { tone, action } }: ToastConfigParams<ToastOptions>) =>
    isVisible && (
      <View role="alert" style={[layout.row, styles.toast, tone && styles.danger]}>
        <Txt kind="strong" color={colors.onCoffee} style={[layout.fill, styles.text]}>
          {text1}
        </Txt>
        {action && (
          <Tap
            style={[layout.centre, styles.action]}
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <Txt kind="strong" color={colors.glow}>
              {action.label}
            </Txt>
          </Tap>
        )}
      </View>
    ),
};

/** Toasts sit above the tab bar and Save buttons, within thumb reach. */
export function ToastHost(): ReactElement {
  const bottom = Math.max(useSafeAreaInsets().bottom, size.tabBarInset);
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <Toast config={CONFIG} position="bottom" bottomOffset={bottom + size.tabBar + space.gap} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden toast waits below the screen, where it would make a web page scroll.
  clip: { overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    width: '90%',
    maxWidth: size.form,
    paddingHorizontal: 16,
    borderRadius: radius.row,
    backgroundColor: colors.text,
  },
  danger: { backgroundColor: colors.danger },
  text: { paddingVertical: 14 },
  action: { minHeight: size.target, minWidth: size.target },
});
