import type { ReactElement, ReactNode, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { SPACING } from '@src/theme/metrics';
import { Column } from './Column';
import { HeaderBackdrop } from './HeaderBackdrop';

interface BackdropScrollViewProps extends ScrollViewProps {
  /** Content on the blue area. */
  hero?: ReactNode;
  overlap: number;
  bottomInset?: number;
  scrollRef?: Ref<ScrollView>;
  /** The view whose top is the scroll offset 0. */
  contentRef?: Ref<View>;
}

/** A column of cards that starts over the blue area. */
export const BackdropScrollView = ({
  hero,
  overlap,
  bottomInset = 0,
  scrollRef,
  contentRef,
  children,
  ...scrollViewProps
}: BackdropScrollViewProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.overscroll} />
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        {...scrollViewProps}
      >
        <View ref={contentRef} collapsable={false}>
          <HeaderBackdrop overlap={overlap}>{hero}</HeaderBackdrop>
          <Column style={{ paddingBottom: bottomInset + SPACING.xl }}>
            {children}
          </Column>
        </View>
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    container: { flex: 1, backgroundColor: palette.background },
    // What iOS reveals when the content is pulled down.
    overscroll: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      height: '50%',
      backgroundColor: palette.headerTop,
    },
    content: { flexGrow: 1, backgroundColor: palette.background },
  }),
);
