import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type Text,
} from 'react-native';
import Popover, {
  PopoverMode,
  PopoverPlacement,
  Rect,
} from 'react-native-popover-view';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@src/components/AppText';
import { Button } from '@src/components/Button';
import { IconButton } from '@src/components/IconButton';
import { BarTitle } from '@src/components/layout/BarTitle';
import { Scrim } from '@src/components/layout/Scrim';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import {
  useAnimationDurationMs,
  useMountProgress,
} from '@src/hooks/useAnimatedTarget';
import { useLayout } from '@src/hooks/useLayout';
import { useModals, type TermRequest } from '@src/hooks/useModals';
import { useScreenReaderFocus } from '@src/hooks/useScreenReaderFocus';
import { RADIUS, SPACING } from '@src/theme/metrics';
import { MAX_LARGE_TEXT_SCALE } from '@src/theme/typography';

const MAX_WIDTH = 340;

/** Keeps the arrow clear of the line of text around the touch. */
const ANCHOR_HEIGHT = 24;

export const TermPopover = ({ termId, anchor }: TermRequest): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { closeTerm, openModal } = useModals();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const duration = useAnimationDurationMs();
  const { isLargeText } = useLayout();
  const progress = useMountProgress();
  const titleRef = useScreenReaderFocus<Text>();

  const isAnchorInUpperHalf = anchor !== null && anchor.y < window.height / 2;
  // Large text needs the whole height, so the popover then floats in the middle.
  const anchorProps = anchor &&
    !isLargeText && {
      from: new Rect(anchor.x, anchor.y - ANCHOR_HEIGHT / 2, 1, ANCHOR_HEIGHT),
      placement: isAnchorInUpperHalf
        ? PopoverPlacement.BOTTOM
        : PopoverPlacement.TOP,
    };

  return (
    <>
      <Scrim opacity={progress} onPress={closeTerm} />
      <Popover
        {...anchorProps}
        isVisible
        // The default mode opens a second native modal, which fails on iOS.
        mode={PopoverMode.JS_MODAL}
        animationConfig={{
          duration,
        }}
        // The library's own backdrop is a button that cannot be given a name.
        backgroundStyle={styles.hidden}
        displayAreaInsets={{ top: insets.top, bottom: insets.bottom }}
        onRequestClose={closeTerm}
        popoverStyle={styles.popover}
      >
        <ScrollView
          alwaysBounceVertical={false}
          style={{ width: Math.min(window.width - 2 * SPACING.lg, MAX_WIDTH) }}
          contentContainerStyle={styles.content}
        >
          <View style={styles.header}>
            <BarTitle
              ref={titleRef}
              variant="cardTitle"
              color="text"
              maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
            >
              {t(`glossary.terms.${termId}.term`)}
            </BarTitle>
            <IconButton
              icon={X}
              label={t('common.close')}
              variant="plain"
              onPress={closeTerm}
            />
          </View>
          <AppText>{t(`glossary.terms.${termId}.definition`)}</AppText>
          <Button
            variant="link"
            label={t('glossary.open')}
            onPress={() => openModal({ name: 'glossary' })}
            style={styles.link}
          />
        </ScrollView>
      </Popover>
    </>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    hidden: { display: 'none' },
    popover: { borderRadius: RADIUS.card, backgroundColor: palette.surface },
    content: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      marginRight: -SPACING.md,
    },
    link: { alignSelf: 'flex-start', maxWidth: '100%' },
  }),
);
