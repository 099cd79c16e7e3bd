import { Box } from '@mantine/core';
import { Component, type ReactNode } from 'react';
import { Banner } from './Banner';
import { SmallButton } from './SmallButton';
import { t } from './messages';

interface Props {
  padding?: number;
  children: ReactNode;
}

/** Keeps an error in rendering one part from taking down the rest of the page, and any form that is open on it. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    const retry = <SmallButton onClick={() => this.setState({ failed: false })}>{t('common.tryAgain')}</SmallButton>;
    return (
      <Box p={this.props.padding}>
        <Banner tone="red" action={retry}>
          {t('loadState.partCrashed')}
        </Banner>
      </Box>
    );
  }
}
