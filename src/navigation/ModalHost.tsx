import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TermPopover } from '@src/components/terms/TermPopover';
import { ToastHost } from '@src/components/ToastHost';
import { isPageRoute } from '@src/hooks/routes';
import { useBackHandler } from '@src/hooks/useBackHandler';
import {
  IsModalClosingContext,
  IsPageOpenContext,
  ModalActionsContext,
} from '@src/hooks/useModals';
import { ModalScreen } from './ModalScreen';
import { useModalStack } from './useModalStack';

/** Sibling modals fail on iOS, so one `Modal` holds the whole stack of pages and sheets. */
export const ModalHost = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const { t } = useTranslation();
  const { entries, termRequest, actions } = useModalStack();
  const openEntries = entries.filter(entry => !entry.isClosing);
  const isModalVisible = entries.length > 0;
  const popover = termRequest && <TermPopover {...termRequest} />;
  const closeTopSurface = termRequest ? actions.closeTerm : actions.closeModal;

  // While the modal is visible, Android sends Back to `onRequestClose` instead.
  useBackHandler(termRequest !== null && !isModalVisible, actions.closeTerm);

  return (
    <ModalActionsContext value={actions}>
      <IsPageOpenContext
        value={openEntries.some(entry => isPageRoute(entry.route))}
      >
        <View
          aria-hidden={isModalVisible || termRequest !== null}
          collapsable={false}
          style={styles.fill}
        >
          {children}
        </View>
      </IsPageOpenContext>
      {!isModalVisible && popover}
      <ToastHost />
      {isModalVisible && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={t('common.appName')}
          onRequestClose={closeTopSurface}
        >
          <GestureHandlerRootView
            onAccessibilityEscape={closeTopSurface}
            style={styles.fill}
          >
            {entries.map(entry => (
              <View
                key={entry.route.name}
                aria-hidden={
                  entry !== openEntries.at(-1) || termRequest !== null
                }
                collapsable={false}
                style={[
                  StyleSheet.absoluteFill,
                  entry.isClosing && styles.closing,
                ]}
              >
                <IsModalClosingContext value={entry.isClosing}>
                  <ModalScreen route={entry.route} />
                </IsModalClosingContext>
              </View>
            ))}
            {popover}
            {openEntries.length > 0 && <ToastHost />}
          </GestureHandlerRootView>
        </Modal>
      )}
    </ModalActionsContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
