import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@src/hooks/usePalette';
import { HeaderArtwork } from '@src/images/HeaderArtwork';
import { SPACING } from '@src/theme/metrics';
import { Column } from './Column';

interface HeaderBackdropProps {
  /** How far the following cards reach over the blue area. */
  overlap: number;
  children?: ReactNode;
}

/** The blue area that scrolls with the content, under the header bar. */
export const HeaderBackdrop = ({
  overlap,
  children,
}: HeaderBackdropProps): ReactElement => (
  <View style={{ marginBottom: -overlap }}>
    <HeaderArtwork palette={usePalette()} />
    <Column style={children ? styles.filled : styles.empty}>{children}</Column>
    <View style={{ height: overlap }} />
  </View>
);

const styles = StyleSheet.create({
  filled: { paddingBottom: SPACING.md },
  empty: { paddingBottom: SPACING.xs },
});
