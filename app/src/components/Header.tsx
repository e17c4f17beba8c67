import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNav } from '../hooks/navigation';
import { layout, space } from '../theme/metrics';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** Round buttons at the right. */
  actions?: ReactNode;
  back?: boolean;
};

export function Header({ title, subtitle, actions, back }: HeaderProps): ReactElement {
  const nav = useNav();
  return (
    <View style={[layout.row, styles.header]}>
      {back && <RoundButton icon={ArrowLeft2} label="Back" onPress={() => nav.goBack()} />}
      <View style={layout.fill}>
        <Txt kind="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Txt>
        {subtitle ? (
          <Txt kind="secondary" numberOfLines={2}>
            {subtitle}
          </Txt>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingTop: 14, paddingBottom: 10, gap: 10 },
});
