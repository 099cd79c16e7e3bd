import { STAGES, STATUSES } from '@countersign/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import { z } from 'zod';
import type { ListFilter } from '@/queries/requests';

export type TabRoutes = {
  Home: undefined;
  Requests: ListFilter | undefined;
  Notifications: undefined;
  Profile: undefined;
};

/**
 * Routes carry ids, never records. `id` is always a request's.
 * Goods-in calls it `orderId`, since a receiver may not open that request.
 */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewRequest: { draft?: string } | undefined;
  RequestDetail: { id: string };
  EditRequest: { id: string };
  OfferEditor: { id: string; offer?: string; proposal?: string };
  OfferComparison: { id: string; offer?: string };
  Split: { id: string; by?: 'best-price' };
  Order: { id: string };
  ChangeOrder: { id: string };
  DeliveryEditor: { id: string };
  ReturnEditor: { id: string };
  Finance: { id: string; record?: 'invoice' | 'payment' };
  EvaluationForm: { id: string };
  GoodsIn: undefined;
  GoodsInOrder: { orderId: string };
  GoodsInDelivery: { orderId: string };
  GoodsInReturn: { orderId: string };
  Files: undefined;
  BankAccounts: undefined;
  Sessions: undefined;
  Theme: undefined;
  Company: undefined;
};

/** The screens that are about one request. */
export type RequestScreenName = {
  [Name in keyof StackRoutes]: StackRoutes[Name] extends { id: string } ? Name : never;
}[keyof StackRoutes];

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

export const useAppNavigation = () => useNavigation<ScreenProps<keyof StackRoutes>['navigation']>();

const flag = z
  .union([z.literal(true), z.literal('true').transform(() => true)])
  .optional()
  .catch(undefined);

/** The list's filter as read from a URL. Invalid values are dropped. */
export const FilterParams = z
  .object({
    status: z.enum(STATUSES).optional().catch(undefined),
    stage: z.enum(STAGES).optional().catch(undefined),
    waiting: flag,
    mine: flag,
    q: z.string().min(1).optional().catch(undefined),
  })
  .catch({})
  .transform((filter): ListFilter => Object.fromEntries(Object.entries(filter).filter(([, value]) => value)));
