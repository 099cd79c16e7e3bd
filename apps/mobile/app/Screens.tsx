import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useNavigationContainerRef,
  useNavigationState,
  type NavigationState,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BankAccountsScreen } from '@/components/bank-accounts/BankAccountsScreen';
import { DeliveryEditorScreen } from '@/components/delivery/DeliveryEditor';
import { ReturnEditorScreen } from '@/components/delivery/ReturnEditor';
import { RequestDetailScreen } from '@/components/detail/RequestDetail';
import { EditRequestScreen, NewRequestScreen } from '@/components/editor/RequestEditor';
import { EvaluationFormScreen } from '@/components/evaluation/EvaluationForm';
import { FilesScreen } from '@/components/files/FilesScreen';
import { FinanceScreen } from '@/components/finance/FinanceScreen';
import { GoodsInDeliveryScreen, GoodsInReturnScreen } from '@/components/goods-in/GoodsInForms';
import { GoodsInListScreen } from '@/components/goods-in/GoodsInList';
import { GoodsInOrderScreen } from '@/components/goods-in/GoodsInOrder';
import { HomeScreen } from '@/components/home/HomeScreen';
import { TabBar } from '@/components/navigation/TabBar';
import { WideLayout } from '@/components/navigation/WideLayout';
import { NotificationsScreen } from '@/components/notifications/NotificationsScreen';
import { OfferComparisonScreen } from '@/components/offers/OfferComparison';
import { OfferEditorScreen } from '@/components/offers/OfferEditor';
import { SplitScreen } from '@/components/offers/split/SplitScreen';
import { ChangeOrderScreen } from '@/components/order/ChangeOrderScreen';
import { OrderScreen } from '@/components/order/OrderScreen';
import { CompanyScreen } from '@/components/profile/CompanyScreen';
import { ProfileScreen } from '@/components/profile/ProfileScreen';
import { SessionsScreen } from '@/components/profile/SessionsScreen';
import { ThemeScreen } from '@/components/profile/ThemeScreen';
import { RequestListScreen } from '@/components/requests/RequestList';
import type { StackRoutes, TabRoutes } from '@/components/routes';
import { useLayout } from '@/context/layout';
import { useTheme } from '@/context/theme';
import { useReloadOnNewRelease } from '@/device/installed-web-app';
import { useReducedMotion } from '@/device/motion';
import { dotted } from '@/i18n/format';
import { navigationTheme } from '@/theme/library-themes';
import { ScreenGuard } from './CrashGuard';
import { linkingFrom } from './linking';
import { TappedAlerts } from './TappedAlerts';
import { translated } from './translated';

const Stack = createStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

function Tabs() {
  const { t } = useTranslation();
  const { wide } = useLayout();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={(props) => (wide ? null : <TabBar {...props} />)}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`tabs.${route.name}`) })}
      screenLayout={({ route, children }) => (
        <TabScene name={route.name}>
          <ScreenGuard>{children}</ScreenGuard>
        </TabScene>
      )}
    >
      <Tab.Screen name="Home" component={translated(HomeScreen)} />
      <Tab.Screen name="Requests" component={translated(RequestListScreen)} />
      <Tab.Screen name="Notifications" component={translated(NotificationsScreen)} />
      <Tab.Screen name="Profile" component={translated(ProfileScreen)} />
    </Tab.Navigator>
  );
}

/** Hides the other tabs in a browser, where they stay behind the chosen one and the keyboard could reach them. */
function TabScene({ name, children }: PropsWithChildren<{ name: string }>) {
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  return <View className={chosen ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

function StackLayout({ state, children }: PropsWithChildren<{ state: NavigationState }>) {
  // Every form is a screen above the tabs.
  useReloadOnNewRelease(state.routes.length === 1);
  return <WideLayout state={state}>{children}</WideLayout>;
}

export function Screens({ firstLink }: { firstLink: string | null }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const reducedMotion = useReducedMotion();
  const [linking] = useState(() => linkingFrom(firstLink));
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      linking={linking}
      theme={navigationTheme(theme)}
      documentTitle={{ formatter: (options?: { title?: string }) => dotted(options?.title, t('common.product')) }}
    >
      <Stack.Navigator
        layout={({ state, children }) => <StackLayout state={state}>{children}</StackLayout>}
        screenLayout={({ options, children }) => <ScreenGuard title={options.title}>{children}</ScreenGuard>}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...(reducedMotion && { animation: 'none' }) }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="NewRequest" component={translated(NewRequestScreen)} options={{ title: t('editor.new') }} />
        <Stack.Screen
          name="RequestDetail"
          component={translated(RequestDetailScreen)}
          options={{ title: t('detail.title') }}
        />
        <Stack.Screen
          name="EditRequest"
          component={translated(EditRequestScreen)}
          options={{ title: t('action.edit.label') }}
        />
        <Stack.Screen
          name="OfferEditor"
          component={translated(OfferEditorScreen)}
          options={{ title: t('stage.offer') }}
        />
        <Stack.Screen
          name="OfferComparison"
          component={translated(OfferComparisonScreen)}
          options={{ title: t('comparison.title') }}
        />
        <Stack.Screen name="Split" component={translated(SplitScreen)} options={{ title: t('action.split.label') }} />
        <Stack.Screen name="Order" component={translated(OrderScreen)} options={{ title: t('order.title') }} />
        <Stack.Screen
          name="ChangeOrder"
          component={translated(ChangeOrderScreen)}
          options={{ title: t('action.change_order.label') }}
        />
        <Stack.Screen
          name="DeliveryEditor"
          component={translated(DeliveryEditorScreen)}
          options={{ title: t('action.record_delivery.label') }}
        />
        <Stack.Screen
          name="ReturnEditor"
          component={translated(ReturnEditorScreen)}
          options={{ title: t('action.return_goods.label') }}
        />
        <Stack.Screen name="Finance" component={translated(FinanceScreen)} options={{ title: t('stage.finance') }} />
        <Stack.Screen
          name="EvaluationForm"
          component={translated(EvaluationFormScreen)}
          options={{ title: t('evaluation.title') }}
        />
        <Stack.Screen
          name="GoodsIn"
          component={translated(GoodsInListScreen)}
          options={{ title: t('goodsIn.title') }}
        />
        <Stack.Screen
          name="GoodsInOrder"
          component={translated(GoodsInOrderScreen)}
          options={{ title: t('goodsIn.order') }}
        />
        <Stack.Screen
          name="GoodsInDelivery"
          component={translated(GoodsInDeliveryScreen)}
          options={{ title: t('action.record_delivery.label') }}
        />
        <Stack.Screen
          name="GoodsInReturn"
          component={translated(GoodsInReturnScreen)}
          options={{ title: t('action.return_goods.label') }}
        />
        <Stack.Screen name="Files" component={translated(FilesScreen)} options={{ title: t('files.title') }} />
        <Stack.Screen
          name="BankAccounts"
          component={translated(BankAccountsScreen)}
          options={{ title: t('bankAccounts.title') }}
        />
        <Stack.Screen name="Sessions" component={translated(SessionsScreen)} options={{ title: t('sessions.title') }} />
        <Stack.Screen name="Theme" component={translated(ThemeScreen)} options={{ title: t('theme.title') }} />
        <Stack.Screen name="Company" component={translated(CompanyScreen)} options={{ title: t('company.title') }} />
      </Stack.Navigator>
      {ready && <TappedAlerts navigation={navigation} />}
    </NavigationContainer>
  );
}
