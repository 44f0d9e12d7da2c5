import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, type Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@src/components/IconButton';
import { useModals } from '@src/hooks/useModals';
import { useScreenReaderFocus } from '@src/hooks/useScreenReaderFocus';
import { BackdropScrollView } from './BackdropScrollView';
import { BarTitle } from './BarTitle';
import { HeaderBar } from './HeaderBar';
import { PageTransition } from './PageTransition';

const OVERLAP = 56;

interface PageProps {
  title: string;
  children: ReactNode;
  /** Stays fixed under the title, such as a search field. */
  accessory?: ReactNode;
  /** Leaves the screen reader's focus to a field that has `autoFocus`. */
  hasAutoFocusField?: boolean;
}

/** A full-screen modal whose `children` bring their own scrolling. */
export const PageFrame = ({
  title,
  children,
  accessory,
  hasAutoFocusField = false,
}: PageProps): ReactElement => {
  const { t } = useTranslation();
  const { closeModal } = useModals();
  const titleRef = useScreenReaderFocus<Text>(hasAutoFocusField ? null : title);
  return (
    <PageTransition>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <HeaderBar accessory={accessory}>
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            variant="back"
            onPress={closeModal}
          />
          <BarTitle ref={titleRef}>{title}</BarTitle>
        </HeaderBar>
        {children}
      </KeyboardAvoidingView>
    </PageTransition>
  );
};

/** A full-screen modal with a scrolling column of cards. */
export const Page = ({ children, ...frameProps }: PageProps): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <PageFrame {...frameProps}>
      <BackdropScrollView
        overlap={OVERLAP}
        bottomInset={insets.bottom}
        keyboardDismissMode="on-drag"
      >
        {children}
      </BackdropScrollView>
    </PageFrame>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
