import Toast from 'react-native-toast-message';

export type ToastOptions = { tone?: 'danger'; action?: { label: string; onPress: () => void } };

/** A short notice, with an optional action such as Undo. */
export function toast(text: string, options: ToastOptions = {}): void {
  Toast.show({
    type: 'notice',
    text1: text,
    props: options,
    visibilityTime: options.action || options.tone ? 7000 : 2500,
  });
}
