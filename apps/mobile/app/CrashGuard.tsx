import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { EntriesContext, type Entries } from '@/components/form/crash-recovery';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';

interface CrashGuardProps extends PropsWithChildren {
  onRetry: () => void;
  /** Stands above the message. `holdsEntries` says that something typed is waiting for Retry. */
  header?: (holdsEntries: boolean) => ReactNode;
}

/** Shows a way on in place of a blank screen when drawing fails, and holds what was typed until it is drawn again. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean; holdsEntries: boolean }> {
  override state = { crashed: false, holdsEntries: false };

  private entries: Entries = { held: new Map(), beforeCrash: new Map() };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch() {
    const { held, beforeCrash } = this.entries;
    for (const [name, value] of held) beforeCrash.set(name, value);
    this.setState({ holdsEntries: beforeCrash.size > 0 });
  }

  private retry = () => {
    this.props.onRetry();
    this.setState({ crashed: false });
  };

  override render() {
    const { crashed, holdsEntries } = this.state;
    if (!crashed) return <EntriesContext value={this.entries}>{this.props.children}</EntriesContext>;
    return (
      <View role="main" className="flex-1 bg-page">
        {this.props.header?.(holdsEntries)}
        <EmptyState
          icon="exclamation"
          title={t('common.unexpected')}
          text={holdsEntries ? t('form.crashed') : t('common.crashed')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: this.retry }}
        />
      </View>
    );
  }
}

/** Keeps a fault in one screen, or in one of its sheets, from the other screens. A tab has no `title` and no way back. */
export function ScreenGuard({ title, children }: PropsWithChildren<{ title?: string }>) {
  const queryClient = useQueryClient();

  // The fault may lie in what the screen had loaded. Offline, nothing could take its place.
  function loadAgain() {
    if (!onlineManager.isOnline()) return;
    queryClient.removeQueries({ type: 'inactive' });
    void queryClient.invalidateQueries();
  }

  const header = (holdsEntries: boolean) =>
    title && (
      <>
        <Header title={title} />
        <LeaveGuard unsaved={holdsEntries} />
      </>
    );
  return (
    <CrashGuard onRetry={loadAgain} header={header}>
      {children}
    </CrashGuard>
  );
}
