import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '@src/components/AppText';

/** A fixed bar takes height from its content, so its text grows less than other text. */
export const MAX_BAR_TITLE_SCALE = 1.25;

/** The heading of a fixed bar. It takes the width that the bar's buttons leave. */
export const BarTitle = (textProps: AppTextProps): ReactElement => (
  <AppText
    role="heading"
    variant="figure"
    color="onHeader"
    maxFontSizeMultiplier={MAX_BAR_TITLE_SCALE}
    style={styles.title}
    {...textProps}
  />
);

const styles = StyleSheet.create({ title: { flex: 1 } });
