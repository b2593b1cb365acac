import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Permissions } from '../../domain/permissions';
import type { CustomerType, ProjectStatus, Stage } from '../../types';
import type { AccountingParams } from './params/accounting';
import type { AuditParams } from './params/audit';
import type { CommissioningParams } from './params/commissioning';
import type { CustomerParams } from './params/customers';
import type { HrParams } from './params/hr';
import type { ImportParams } from './params/imports';
import type { InventoryParams } from './params/inventory';
import type { NotificationParams } from './params/notifications';
import type { PhotoParams } from './params/photos';
import type { ProjectParams } from './params/projects';
import type { QuoteParams } from './params/quotes';
import type { ReportParams } from './params/reports';
import type { ScheduleParams } from './params/schedule';
import type { SearchParams } from './params/search';
import type { SettingsParams } from './params/settings';
import type { SyncParams } from './params/sync';
import type { TaskParams } from './params/tasks';
import type { TemplateParams } from './params/templates';
import type { TicketParams } from './params/tickets';
import type { UserParams } from './params/users';

export type TabParams = {
  Dashboard: undefined;
  MyTasks: undefined;
  Projects: { stage?: Stage; status?: ProjectStatus } | undefined;
  Customers: { type?: CustomerType } | undefined;
  Inventory: { filter?: 'low' | 'overstock' } | undefined;
  More: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountingParams &
  AuditParams &
  CommissioningParams &
  CustomerParams &
  HrParams &
  ImportParams &
  InventoryParams &
  NotificationParams &
  PhotoParams &
  ProjectParams &
  QuoteParams &
  ReportParams &
  ScheduleParams &
  SearchParams &
  SettingsParams &
  SyncParams &
  TaskParams &
  TemplateParams &
  TicketParams &
  UserParams;

type RouteParams = StackParams & TabParams;

export type RouteName = keyof RouteParams;

export type AppNavigation = NativeStackNavigationProp<StackParams>;

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<RouteParams, Name>;
  navigation: AppNavigation;
}

/** A tab or a stack screen. It is registered only for the roles that isAllowed accepts; without it, for all. */
export type RouteDefinition = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    isAllowed?(permissions: Permissions): boolean;
  };
}[RouteName];
