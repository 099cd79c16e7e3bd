import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { UnsavedInputContext, type UnsavedInput } from '@/context/unsaved-input';

interface CrashGuardProps extends PropsWithChildren {
  onRetry: () => void;
  /** Drawn above the message. `hasUnsavedInput` is true if Retry will bring back something typed. */
  header?: (hasUnsavedInput: boolean) => ReactNode;
}

/** An error boundary. It shows Retry instead of a blank screen, and keeps what was typed for after the retry. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean; hasUnsavedInput: boolean }> {
  override state = { crashed: false, hasUnsavedInput: false };

  private unsavedInput: UnsavedInput = { latest: new Map(), beforeCrash: new Map() };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch() {
    const { latest, beforeCrash } = this.unsavedInput;
    for (const [name, value] of latest) beforeCrash.set(name, value);
    this.setState({ hasUnsavedInput: beforeCrash.size > 0 });
  }

  private retry = () => {
    this.props.onRetry();
    this.setState({ crashed: false });
  };

  override render() {
    const { crashed, hasUnsavedInput } = this.state;
    if (!crashed) return <UnsavedInputContext value={this.unsavedInput}>{this.props.children}</UnsavedInputContext>;
    return (
      <View role="main" className="flex-1 bg-page">
        {this.props.header?.(hasUnsavedInput)}
        <EmptyState
          icon="exclamation"
          title={t('common.unexpected')}
          text={hasUnsavedInput ? t('form.crashed') : t('common.crashed')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: this.retry }}
        />
      </View>
    );
  }
}

/** Confines a crash to one screen and its sheets. A tab has no `title`, and so no Back button. */
export function ScreenGuard({ title, children }: PropsWithChildren<{ title?: string }>) {
  const queryClient = useQueryClient();

  // Cached data may have caused the crash, so it is dropped, unless the app is offline and cannot fetch it again.
  function loadAgain() {
    if (!onlineManager.isOnline()) return;
    queryClient.removeQueries({ type: 'inactive' });
    void queryClient.invalidateQueries();
  }

  const header = (hasUnsavedInput: boolean) =>
    title && (
      <>
        <Header title={title} />
        <LeaveGuard unsaved={hasUnsavedInput} />
      </>
    );
  return (
    <CrashGuard onRetry={loadAgain} header={header}>
      {children}
    </CrashGuard>
  );
}
