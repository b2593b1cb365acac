import type { Role } from '../../src/types';

interface StaffMember {
  name: string;
  role: Role;
  position: string;
}

export const STAFF = {
  maya: { name: 'Maya Ortiz', role: 'admin', position: 'Owner' },
  priya: {
    name: 'Priya Nair',
    role: 'project_manager',
    position: 'Project manager',
  },
  diego: {
    name: 'Diego Ramos',
    role: 'technician',
    position: 'Lead installer',
  },
  amara: { name: 'Amara King', role: 'technician', position: 'Electrician' },
  theo: { name: 'Theo Brandt', role: 'technician', position: 'Installer' },
  sam: { name: 'Sam Carter', role: 'sales', position: 'Solar consultant' },
  omar: { name: 'Omar Haddad', role: 'store', position: 'Store keeper' },
  lena: { name: 'Lena Fox', role: 'accountant', position: 'Bookkeeper' },
  hana: { name: 'Hana Sato', role: 'hr', position: 'People and payroll' },
} satisfies Record<string, StaffMember>;

export type StaffKey = keyof typeof STAFF;

export const STAFF_KEYS = Object.keys(STAFF) as StaffKey[];
