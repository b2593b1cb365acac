import type { ComponentType } from 'react';
import {
  LoadingBoundary,
  Screen,
  ScrollBody,
} from '../../../shared/components';
import { useCurrentUser } from '../../../shared/hooks';
import type { Role } from '../../../types';
import {
  DraftInvoicesSection,
  OverdueInvoicesSection,
} from '../components/AccountingSections';
import { DashboardHeader } from '../components/DashboardHeader';
import { FieldWorkSection } from '../components/FieldWorkSection';
import { FirstStepsSection } from '../components/FirstStepsSection';
import {
  AttendanceSection,
  PendingLeaveSection,
} from '../components/HrSections';
import {
  FollowUpsSection,
  LeadsSection,
  TicketsSection,
  WonQuotesSection,
} from '../components/SalesSections';
import { StageChartCard } from '../components/StageChartCard';
import {
  DeliveriesSection,
  ShortagesSection,
} from '../components/StoreSections';
import { NextTaskSection, OwnTasksSection } from '../components/TaskSections';
import { TileGrid } from '../components/TileGrid';
import { TILE_NAMES_BY_ROLE } from '../utils/tiles';

const SECTIONS_BY_ROLE: Record<Role, ComponentType[]> = {
  admin: [
    FirstStepsSection,
    StageChartCard,
    FieldWorkSection,
    WonQuotesSection,
    OwnTasksSection,
  ],
  project_manager: [
    StageChartCard,
    FieldWorkSection,
    WonQuotesSection,
    OwnTasksSection,
  ],
  technician: [NextTaskSection],
  sales: [FollowUpsSection, LeadsSection, TicketsSection, OwnTasksSection],
  store: [ShortagesSection, DeliveriesSection, OwnTasksSection],
  accountant: [OverdueInvoicesSection, DraftInvoicesSection, OwnTasksSection],
  hr: [AttendanceSection, PendingLeaveSection],
};

/** Each tile and section has its own boundary, so none waits for another's tables. */
export function DashboardScreen() {
  const { role } = useCurrentUser();
  return (
    <Screen brandContent={<DashboardHeader />}>
      <ScrollBody isRefreshable>
        <TileGrid tileNames={TILE_NAMES_BY_ROLE[role]} />
        {SECTIONS_BY_ROLE[role].map((RoleSection, index) => (
          <LoadingBoundary key={index} fallback={false}>
            <RoleSection />
          </LoadingBoundary>
        ))}
      </ScrollBody>
    </Screen>
  );
}
