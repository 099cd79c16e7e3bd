import type { Notification, NotificationTopic } from '@countersign/core';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '@/components/routes';
import { RowsSkeleton } from '@/components/Skeleton/Skeletons';
import { FailureBanner } from '@/components/ui/Banner';
import { LastUpdatedBanner } from '@/components/ui/LastUpdatedBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { BandHeader } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/Loaded';
import { SpaceBetween } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { STAGE_ICONS, STATUS_ICONS, type TonedIcon } from '@/components/ui/status-icons';
import { Heading, Note, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/context/layout';
import { useOnline } from '@/context/online';
import { dotted, showDate, showTime, showMoment } from '@/i18n/format';
import { useHome } from '@/queries/home';
import { useMarkRead, useNotifications } from '@/queries/notifications';
import { AlertsPrompt } from './AlertsHint';

const TOPIC_ICONS: Record<NotificationTopic, TonedIcon> = {
  ...STAGE_ICONS,
  approved: { icon: 'check-circle-outline', tone: 'green' },
  rejected: STATUS_ICONS.rejected,
  cancelled: STATUS_ICONS.cancelled,
  returned: { icon: 'undo-variant', tone: 'amber' },
  comment: { icon: 'comment-text-outline', tone: 'grey' },
  renewal: { icon: 'repeat', tone: 'amber' },
  supplier_proposal: { icon: 'store-outline', tone: 'blue' },
  stuck: { icon: 'account-alert-outline', tone: 'amber' },
};

export function NotificationsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const notifications = useNotifications();
  const unread = useHome().data?.unread ?? 0;
  const markOne = useMarkRead();
  const markAll = useMarkRead();
  const groupOf = ({ createdAt }: Notification) =>
    isToday(createdAt) ? t('notifications.today') : t('notifications.earlier');

  function open(notification: Notification) {
    if (!notification.read && online) markOne.mutate(notification);
    navigation.navigate('RequestDetail', { id: notification.requestId });
  }

  const markAllButton = (
    <Button
      small
      look="outline"
      icon="check-all"
      label={t('notifications.markAll')}
      disabled={!online || unread === 0}
      busy={markAll.isPending}
      onPress={() => markAll.mutate('all')}
    />
  );

  return (
    <Screen onAccent>
      <BandHeader
        title={t('tabs.Notifications')}
        subtitle={unread > 0 ? t('notifications.unreadCount', { count: unread }) : undefined}
      />
      <LastUpdatedBanner query={notifications} />
      <PagedList
        query={notifications}
        skeleton={<RowsSkeleton />}
        header={
          markAll.error ? (
            <FailureBanner failure={markAll.error} onRetry={() => markAll.mutate('all')} />
          ) : (
            <AlertsPrompt className="py-2" />
          )
        }
        empty={<EmptyState icon="bell-outline" title={t('notifications.empty')} text={t('notifications.emptyText')} />}
      >
        {(notification, { before, after }) => (
          <>
            {(!before || groupOf(before) !== groupOf(notification)) && (
              <SpaceBetween className="mb-1 min-h-touch">
                <Heading>{groupOf(notification)}</Heading>
                {!before && markAllButton}
              </SpaceBetween>
            )}
            <NotificationRow
              notification={notification}
              ruled={notification.read && after?.read && groupOf(after) === groupOf(notification)}
              onPress={() => open(notification)}
            />
          </>
        )}
      </PagedList>
    </Screen>
  );
}

function NotificationRow({
  notification: { topic, title, body, read, createdAt },
  ruled,
  onPress,
}: {
  notification: Notification;
  ruled?: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { stacked } = useLayout();
  return (
    <Touchable
      aria-label={dotted(!read && t('notifications.unread'), title, body, showMoment(createdAt))}
      onPress={onPress}
      className={`flex-row gap-3 rounded-card p-3 ${read ? '' : 'my-1 bg-tint'}`}
    >
      {!stacked && <IconTile {...TOPIC_ICONS[topic]} {...(!read && { tone: 'ink', background: 'card' })} />}
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text className="flex-1" style={!read && { fontWeight: '700' }}>
            {title}
          </Text>
          <View className="flex-row items-center gap-1.5 pt-0.5">
            <Note variant="caption">{isToday(createdAt) ? showTime(createdAt) : showDate(createdAt)}</Note>
            {!read && <View className="h-2 w-2 rounded-full bg-ink" />}
          </View>
        </View>
        <Note>{body}</Note>
        {ruled && <View className="absolute inset-x-0 -bottom-3 h-px bg-line" />}
      </View>
    </Touchable>
  );
}
