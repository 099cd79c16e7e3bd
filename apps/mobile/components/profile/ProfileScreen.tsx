import type { Me } from '@countersign/core';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertsHint } from '@/components/notifications/AlertsHint';
import { showLimit } from '@/components/people/person-labels';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, Badges } from '@/components/ui/Badge';
import { LastUpdatedBanner } from '@/components/ui/LastUpdatedBanner';
import { Backdrop } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Column, Screen, usePullToRefresh } from '@/components/ui/Screen';
import { Heading, Note, Text } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { useLayout } from '@/context/layout';
import { useHome } from '@/queries/home';
import { Deputies } from './Deputies';
import { ProfileLinks } from './ProfileLinks';
import { SignOutButton } from './SignOut';

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const { top } = useSafeAreaInsets();
  return (
    <Screen onAccent>
      <View className="bg-start" style={{ height: top }} />
      <ScrollView refreshControl={usePullToRefresh()}>
        <View className="h-32">
          <Backdrop />
        </View>
        <View className="-mt-6 rounded-t-sheet bg-page pb-6">
          <Column className="-mt-12 items-center gap-0.5 pb-3">
            <View className="mb-1 rounded-full bg-page p-1">
              <Avatar pale name={user.name} size={88} />
            </View>
            <Heading level={1} colour="text" className="text-center">
              {user.name}
            </Heading>
            <Note selectable className="text-center">
              {user.email}
            </Note>
            <Badges className="justify-center pt-2">
              {user.roles.map((role) => (
                <Badge key={role} tone="ink" label={t(`role.${role}`)} />
              ))}
            </Badges>
          </Column>
          <LastUpdatedBanner query={useHome()} />
          <Column className="gap-3">
            <DepartmentAndLimit user={user} />
            <AlertsHint />
            <ProfileLinks />
            <Deputies />
            <SignOutButton />
          </Column>
        </View>
      </ScrollView>
    </Screen>
  );
}

function DepartmentAndLimit({ user }: { user: Me }) {
  const { t } = useTranslation();
  const { stacked } = useLayout();
  const cells = [
    { icon: 'domain', label: t('profile.department'), value: user.department || '–' },
    { icon: 'shield-check-outline', label: t('profile.limit'), value: showLimit(user) },
  ] as const;
  return (
    <View className={`gap-3 rounded-card bg-end p-3 ${stacked ? '' : 'flex-row'}`}>
      {cells.map(({ icon, label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <View className="min-h-px min-w-px bg-white/30" />}
          <View className={`items-center gap-0.5 ${stacked ? '' : 'flex-1'}`}>
            <Icon name={icon} size={22} colour="white" />
            <Text variant="small" colour="white">
              {label}
            </Text>
            <Text variant="section" colour="white" className="text-center">
              {value}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}
