import { Box } from '@mantine/core';
import { Component, type ReactNode } from 'react';
import { Banner } from './Banner';
import { SmallButton } from './SmallButton';

interface Props {
  padding?: number;
  children: ReactNode;
}

/** Keeps a fault in drawing one part from taking down the rest of the page, and any form that is open on it. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    const retry = <SmallButton onClick={() => this.setState({ failed: false })}>Try again</SmallButton>;
    return (
      <Box p={this.props.padding}>
        <Banner tone="red" action={retry}>
          This part could not be shown. Anything that you typed is kept.
        </Banner>
      </Box>
    );
  }
}
