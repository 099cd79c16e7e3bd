import { t } from 'i18next';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DepartmentBudget } from '@/components/budget/DepartmentBudget';
import { DueRenewals } from '@/components/renewals/DueRenewals';
import { Drafts } from '@/components/requests/Drafts';
import { RequestCard } from '@/components/requests/RequestCard';
import { useAppNavigation } from '@/components/routes';
import { HomeSkeleton } from '@/components/Skeleton/Skeletons';
import { Avatar } from '@/components/ui/Avatar';
import { LastUpdatedBanner } from '@/components/ui/LastUpdatedBanner';
import { Button, LinkButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { Body, Column, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Heading, Note } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { useLayout } from '@/context/layout';
import { useTheme } from '@/context/theme';
import { firstName } from '@/i18n/format';
import { useHome } from '@/queries/home';
import { AccountsToConfirm } from './AccountsToConfirm';
import { GoodsInEntry, GoodsInLink, NewestOrders } from './GoodsInEntry';
import { WaitingCounts } from './WaitingCounts';

export function HomeScreen() {
  const navigation = useAppNavigation();
  const home = useHome();
  const { stacked, short } = useLayout();
  const budget = home.data?.budget && <DepartmentBudget budget={home.data.budget} />;
  const { roles } = useUser();
  const renewals = home.data?.renewals.length ?? 0;
  const accounts = home.data?.accountsToConfirm ?? 0;
  const isReceiver = roles.includes('receiver');
  // They have no counts or requests to show, unless they stand in for someone or once had another role.
  const onlyReceives =
    isReceiver && roles.length === 1 && !home.data?.waitingTotal && !renewals && !home.data?.recent.length;
  const pinned = !stacked && !short;
  const open = (id: string) => navigation.navigate('RequestDetail', { id });
  const seeAll = () => navigation.navigate('Tabs', { screen: 'Requests', params: { mine: true } });
  return (
    <Screen>
      <Greeting waiting={onlyReceives ? undefined : home.data?.waitingTotal} renewals={renewals} accounts={accounts}>
        {pinned && budget}
      </Greeting>
      <LastUpdatedBanner query={home} />
      <Body>
        {isReceiver && <GoodsInEntry />}
        {onlyReceives ? (
          <NewestOrders />
        ) : (
          <Loaded query={home} skeleton={<HomeSkeleton />}>
            {(data) => (
              <>
                {accounts > 0 && <AccountsToConfirm count={accounts} />}
                <WaitingCounts home={data} />
                {!isReceiver && roles.includes('buyer') && <GoodsInLink />}
                {data.renewals.length > 0 && <DueRenewals renewals={data.renewals} />}
                {!pinned && budget}
                <Drafts />
                <Section
                  title={t('home.recent')}
                  aside={data.recent.length > 0 && <LinkButton label={t('home.seeAll')} onPress={seeAll} />}
                >
                  {data.recent.map((request) => (
                    <RequestCard key={request.id} request={request} anonymous onOpen={open} />
                  ))}
                  {data.recent.length === 0 && (
                    <Card flat>
                      <Note className="text-center">{t('home.noRecent')}</Note>
                    </Card>
                  )}
                </Section>
              </>
            )}
          </Loaded>
        )}
      </Body>
    </Screen>
  );
}

function partOfDay() {
  const hour = new Date().getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

interface GreetingProps extends PropsWithChildren {
  waiting?: number;
  renewals: number;
  accounts: number;
}

function Greeting({ waiting, renewals, accounts, children }: GreetingProps) {
  const navigation = useAppNavigation();
  const { name, company } = useUser();
  const { shadows, mode } = useTheme();
  const { stacked } = useLayout();
  const { top } = useSafeAreaInsets();
  const files = {
    look: 'tint',
    icon: 'folder-outline',
    label: t('files.title'),
    onPress: () => navigation.navigate('Files'),
  } as const;
  const last = accounts > 0 ? t('bankAccounts.toConfirm', { count: accounts }) : t('home.allClear');
  const otherwise = renewals > 0 ? t('renewals.needYou', { count: renewals }) : last;
  const workload = waiting ? t('home.needYou', { count: waiting }) : otherwise;
  return (
    <View
      className={`z-10 mb-3 rounded-b-sheet bg-card ${mode === 'dark' ? 'border-b border-line' : ''}`}
      style={{ ...shadows.card, paddingTop: top + 16 }}
    >
      <Column className="flex-row items-center gap-3 pb-4">
        {!stacked && <Avatar name={name} size={48} />}
        <View className="flex-1">
          <Heading level={1} colour="text">
            {t(`home.greeting.${partOfDay()}`, { name: firstName(name) })}
          </Heading>
          <Note>{waiting === undefined ? company.name : workload}</Note>
        </View>
        {stacked ? <IconButton {...files} /> : <Button small {...files} />}
      </Column>
      {children && <Column className="-mt-1 pb-4">{children}</Column>}
    </View>
  );
}
