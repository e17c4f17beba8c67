import { MAX_QUERY_LENGTH } from '@studio/core/search/query';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { layout, size } from '../../theme/metrics';
import { Input, type InputProps } from '../Input';
import { Tap } from '../Tap';

type Focusable = { focus: (options: { preventScroll: boolean }) => void };

export function SearchBox({ autoFocus, ...props }: InputProps): ReactElement {
  const box = useRef<Focusable>(null);
  const input = { ...props, ref: box };
  // A browser's own autofocus scrolls to a sheet that is still sliding in, and leaves it out of place.
  useEffect(() => {
    if (autoFocus) box.current?.focus({ preventScroll: true });
  }, [autoFocus]);

  return (
    <View>
      <Input
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        {...input}
        style={styles.input}
      />
      <View style={[layout.centre, styles.end, styles.glass]}>
        <SearchNormal1 size={18} color={colors.secondary} />
      </View>
      {props.value !== '' && (
        <Tap
          aria-label="Clear search"
          onPress={() => props.onChange('')}
          style={[layout.centre, styles.end, styles.clear]}
        >
          <CloseCircle size={20} color={colors.secondary} />
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: size.target },
  end: { position: 'absolute', top: 0, bottom: 0, width: size.target },
  glass: { left: 2, pointerEvents: 'none' },
  clear: { right: 2 },
});
