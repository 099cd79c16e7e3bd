import { hasStatus, isWorthRetrying } from '@countersign/client';
import { t } from 'i18next';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/context/layout';
import { useTheme } from '@/context/theme';
import { messageOf } from '@/queries/failures';
import { LinkButton } from './Button';
import { Icon } from './Icon';
import { Spinner } from './Progress';
import type { TonedIcon } from './status-icons';
import { Text } from './Text';

interface BannerProps extends TonedIcon, PropsWithChildren {
  /** The opening words, in bold. */
  lead?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
  /** Screen readers announce it as it appears. */
  urgent?: boolean;
}

export function Banner({ tone, icon, lead, action, urgent, children }: BannerProps) {
  const { fill } = useTheme();
  const { stacked } = useLayout();
  return (
    <View
      role={urgent ? 'alert' : undefined}
      aria-live={urgent ? 'assertive' : undefined}
      className="min-h-touch flex-row items-center gap-2.5 rounded-banner px-3"
      style={{ backgroundColor: fill(tone) }}
    >
      {!(stacked && action) && <Icon name={icon} colour={tone} />}
      <Text variant="small" colour={tone} className="flex-1 py-2.5">
        {lead && (
          <Text strong variant="small" colour={tone}>
            {lead}
            {children ? ' ' : ''}
          </Text>
        )}
        {children}
      </Text>
      {action?.busy ? (
        <Spinner colour={tone} />
      ) : (
        action && <LinkButton underlined colour={tone} label={action.label} onPress={action.onPress} />
      )}
    </View>
  );
}

/** Amber for a conflict and red for anything else, with Retry where that may help. */
export function FailureBanner({ failure, onRetry }: { failure: unknown; onRetry?: () => void }) {
  if (!failure) return null;
  if (hasStatus(failure, 409)) {
    return (
      <Banner urgent tone="amber" icon="account-edit-outline" lead={t('connection.conflict')}>
        {t('connection.reloaded')}
      </Banner>
    );
  }
  const retry = onRetry && isWorthRetrying(failure) ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return (
    <Banner urgent tone="red" icon="alert-circle-outline" action={retry}>
      {messageOf(failure)}
    </Banner>
  );
}
