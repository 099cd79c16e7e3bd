import { t } from 'i18next';
import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';

interface CrashGuardProps extends PropsWithChildren {
  onRetry: () => void;
}

/** Shows a way on in place of a blank screen when drawing fails. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  private retry = () => {
    this.props.onRetry();
    this.setState({ crashed: false });
  };

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View role="main" className="flex-1 bg-page">
        <EmptyState
          icon="exclamation"
          title={t('common.unexpected')}
          text={t('common.crashed')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: this.retry }}
        />
      </View>
    );
  }
}
