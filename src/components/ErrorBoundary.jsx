import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { StateView } from './StateView';
import { useAnnouncement } from './useAnnouncement';

const ErrorScreen = ({ onRetry }) => {
  const { t } = useTranslation('common');
  useAnnouncement(t('states.crash.title'));

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <StateView
          icon="alert-triangle"
          title={t('states.crash.title')}
          message={t('states.crash.message')}
          action={{
            label: t('actions.retry'),
            icon: 'rotate-cw',
            onPress: onRetry,
          }}
        />
      </ScrollView>
    </SafeAreaView>
  );
};

/** Replaces children with a retry screen after a render error. Needs the adapters and i18n providers. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.gutter },
});
