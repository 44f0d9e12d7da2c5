import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { SPACING } from '@src/theme/metrics';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { BarTitle } from './layout/BarTitle';
import { Column } from './layout/Column';
import { HeaderBar } from './layout/HeaderBar';

const ErrorScreen = ({ onRetry }: { onRetry(): void }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <HeaderBar>
        <BarTitle variant="screenTitle">{t('common.appName')}</BarTitle>
      </HeaderBar>
      <ScrollView contentContainerStyle={styles.content}>
        <Column>
          <EmptyState
            title={t('common.crash.title')}
            body={t('common.crash.body')}
          />
          <Button label={t('common.retry')} onPress={onRetry} />
        </Column>
      </ScrollView>
    </View>
  );
};

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingVertical: 2 * SPACING.xl,
    },
  }),
);
