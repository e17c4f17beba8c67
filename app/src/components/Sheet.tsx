import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import { createContext, useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import { layout, radius, size, space } from '../theme/metrics';
import { OnCard } from './Card';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

export const InSheet = createContext(false);

export type SheetProps = {
  open: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Nearly full height whatever the content, for search results that come and go. */
  tall?: boolean;
};

const TALL = ['92%'];
const OPENING = { duration: 180 };
const WIDEST = 560;

const Scrim = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.35} />
);

function OpenSheet({ title, onClose, children, tall }: SheetProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const mounted = useRef(true);
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const closeOnBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    modal.current?.present();
    const back =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => closeOnBack())
        : undefined;
    return () => {
      mounted.current = false;
      back?.remove();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      topInset={top + space.gap}
      keyboardBehavior={tall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      animationConfigs={OPENING}
      backdropComponent={Scrim}
      handleComponent={null}
      backgroundComponent={null}
      style={[styles.sheet, { marginHorizontal: Math.max(0, (width - WIDEST) / 2) }]}
      onDismiss={() => mounted.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets={tall}>
        <View
          role="dialog"
          aria-label={title}
          style={[styles.content, { paddingBottom: Math.max(bottom, size.tabBarInset) }]}
        >
          <View style={layout.row}>
            <Txt kind="heading" role="heading" aria-level={2} style={layout.fill}>
              {title}
            </Txt>
            <RoundButton icon={CloseCircle} label="Close" onPress={onClose} />
          </View>
          <InSheet value>
            <OnCard value={false}>{children}</OnCard>
          </InSheet>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet. Its content renders outside the screen's tree, so it cannot use the screen's route. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.open ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  content: { paddingHorizontal: space.gutter, paddingTop: space.card, gap: space.gap },
});
