export { AttendanceTotals } from './components/AttendanceTotals';
export { LeaveRow } from './components/LeaveRow';
export { usePendingLeaveCount } from './hooks/usePendingLeaveCount';
export { hrRoutes } from './routes';
