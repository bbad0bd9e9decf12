import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { EmptyState } from './EmptyState';

function CrashState({ onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="construct"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        actions={[{ label: t('actions.retry'), onPress: onRetry }]}
      />
    </View>
  );
}

/** Replaces `children` with a retry screen when they throw during rendering. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashState onRetry={() => this.setState({ hasError: false })} />;
  }
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  });
