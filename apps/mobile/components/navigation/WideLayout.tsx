import { CommonActions, StackActions, type NavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { RequestList } from '@/components/requests/RequestList';
import { FilterParams, useAppNavigation, type TabRoutes } from '@/components/routes';
import { Logo } from '@/components/ui/Logo';
import { useLayout } from '@/context/layout';
import type { ListFilter } from '@/queries/requests';
import { TabButton, TABS } from './TabButton';

const RequestParams = z.object({ id: z.string() });

/** In a wide window, puts the side rail beside every screen, and the request list beside an open request. */
export function WideLayout({ state, children }: PropsWithChildren<{ state: NavigationState }>) {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const { top } = useSafeAreaInsets();
  const navigation = useAppNavigation();

  const tabs = state.routes[0]?.state;
  const openId = RequestParams.safeParse(state.routes[state.index]?.params).data?.id;
  const atGoodsIn = state.routes.some(({ name }) => name === 'GoodsIn');
  const tabUnderneath = atGoodsIn ? undefined : tabs?.routes[tabs.index ?? 0]?.name;
  const activeTab = openId ? 'Requests' : (tabUnderneath ?? 'Home');
  const filter = FilterParams.parse(tabs?.routes.find(({ name }) => name === 'Requests')?.params);

  function openTab(screen: keyof TabRoutes, params?: ListFilter) {
    navigation.dispatch(StackActions.popTo('Tabs', { screen, params }));
  }

  /** Takes the place of the request that is open, so that Back leads to the list. */
  function openRequest(id: string) {
    const routes = [...state.routes.slice(0, 1), { key: id, name: 'RequestDetail', params: { id } }];
    navigation.dispatch({ ...CommonActions.reset({ ...state, index: 1, routes }), target: state.key });
  }

  return (
    <View className="flex-1 flex-row bg-page">
      {wide && (
        <View
          role="navigation"
          className="w-28 items-center gap-6 border-r border-line bg-card"
          style={{ paddingTop: top + 20 }}
        >
          <Logo size={36} colour="ink" />
          <View role="tablist" aria-orientation="vertical" className="w-full gap-3 px-1">
            {TABS.map((tab) => (
              <TabButton
                key={tab}
                tab={tab}
                active={tab === activeTab}
                onPress={() => openTab(tab, tab === 'Requests' ? filter : undefined)}
              />
            ))}
          </View>
        </View>
      )}
      {wide && activeTab === 'Requests' && (
        <View role="complementary" aria-label={t('tabs.Requests')} className="w-[400px] border-r border-line">
          <RequestList
            filter={filter}
            openId={openId}
            onFilter={(next) => openTab('Requests', next)}
            onOpen={openRequest}
          />
        </View>
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}
