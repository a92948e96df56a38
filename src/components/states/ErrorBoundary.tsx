import { Component, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { Screen } from '../Screen';
import { EmptyState } from './EmptyState';

function CrashScreen({ onReset }: { onReset: () => void }): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen>
      <EmptyState
        illustration="rain"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        actions={[{ label: t('common.crashAction'), onPress: onReset }]}
      />
    </Screen>
  );
}

/** Catches a render failure. Resetting mounts the children anew, on their first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <CrashScreen onReset={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
