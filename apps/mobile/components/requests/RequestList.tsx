import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApprovalBar } from '@/components/batch-approval/ApprovalBar';
import { useTickedApprovals } from '@/components/batch-approval/ticked-approvals';
import { FilterParams, useAppNavigation, type TabProps } from '@/components/routes';
import { RequestListSkeleton } from '@/components/Skeleton/Skeletons';
import { LastUpdatedBanner } from '@/components/ui/LastUpdatedBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { BandHeader } from '@/components/ui/Header';
import { FloatingButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { Note } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { useLayout } from '@/context/layout';
import { useListedRequests } from '@/queries/offline-search';
import { Drafts } from './Drafts';
import { FilterChips, type FilterProps } from './FilterChips';
import { useNewRequest } from './new-request';
import { RequestCard } from './RequestCard';

export function RequestListScreen({ route, navigation: tab }: TabProps<'Requests'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { wide } = useLayout();
  const focused = useIsFocused();
  // In a wide window `WideLayout` draws the list, so this screen only asks the person to choose a request.
  return (
    <Screen onAccent={!wide}>
      {wide ? (
        <EmptyState icon="arrow-left" title={t('list.choose')} text={t('list.chooseText')} />
      ) : (
        <RequestList
          inSight={focused}
          filter={FilterParams.parse(route.params)}
          onFilter={(filter) => tab.replaceParams(filter)}
          onOpen={(id) => navigation.navigate('RequestDetail', { id })}
        />
      )}
    </Screen>
  );
}

interface RequestListProps extends FilterProps {
  openId?: string;
  /** False while another screen covers it. */
  inSight?: boolean;
  onOpen: (id: string) => void;
}

export function RequestList({ filter, onFilter, openId, inSight = true, onOpen }: RequestListProps) {
  const { t } = useTranslation();
  const { requests, partial } = useListedRequests(filter);
  const approvals = useTickedApprovals(filter, requests.data ?? [], inSight);
  const newRequest = useNewRequest();
  const filtered = Object.values(filter).some(Boolean);
  const nothingYet = !filtered && requests.data?.length === 0;
  return (
    <>
      <BandHeader
        title={t('tabs.Requests')}
        search={
          <SearchPill
            hint={t('list.search')}
            value={filter.q ?? ''}
            onSearch={(q) => onFilter(FilterParams.parse({ ...filter, q }))}
          />
        }
      />
      <FilterChips filter={filter} onFilter={(next) => onFilter(FilterParams.parse(next))} />
      <LastUpdatedBanner query={requests} />
      <PagedList
        query={requests}
        skeleton={<RequestListSkeleton />}
        header={
          partial ? (
            <Note className="px-1 pb-3">{t('list.partial')}</Note>
          ) : (
            !filtered && <Drafts nextTitle={nothingYet ? undefined : t('list.submitted')} />
          )
        }
        empty={
          filtered ? (
            <EmptyState
              icon="magnify"
              title={t('list.noMatches')}
              text={t('list.noMatchesText')}
              action={{ label: t('common.showAll'), look: 'outline', onPress: () => onFilter({}) }}
            />
          ) : (
            <NoRequests />
          )
        }
      >
        {(request) => (
          <View className="pb-3">
            <RequestCard
              request={request}
              chosen={request.id === openId}
              onOpen={onOpen}
              {...approvals.rowProps(request.id)}
            />
          </View>
        )}
      </PagedList>
      <ApprovalBar approvals={approvals} onOpen={onOpen} />
      {newRequest && requests.data?.length !== 0 && approvals.tickable.length === 0 && (
        <FloatingButton {...newRequest} />
      )}
    </>
  );
}

function NoRequests() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const newRequest = useNewRequest();
  const { roles } = useUser();
  const title = t('list.empty');
  if (newRequest) return <EmptyState icon="plus" title={title} text={t('list.emptyText')} action={newRequest} />;
  if (!roles.includes('receiver')) return <EmptyState icon="plus" title={title} text={t('list.emptyForOtherRoles')} />;
  return (
    <EmptyState
      icon="truck-outline"
      title={title}
      text={t('list.emptyForReceivers')}
      action={{ label: t('goodsIn.title'), onPress: () => navigation.navigate('GoodsIn') }}
    />
  );
}
