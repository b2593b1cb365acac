import type { StaffKey } from './staff';

export interface Site {
  customerName: string;
  address: string;
  roofType: string;
  panelCount: number;
  batteryCount?: number;
}

/** A sold installation. Its tasks that were due before today are done. */
export interface Job extends Site {
  /** Defaults to customerName. */
  projectName?: string;
  startDay: number;
  /** The assignee of the field tasks, then the crew of the installation. */
  crew: StaffKey[];
  /** Tasks due from this day on are still open. */
  stalledSinceDay?: number;
  /** Defaults to the day of the last task. */
  targetDay?: number;
  isOnHold?: boolean;
}

// prettier-ignore
export const JOBS: Job[] = [
  { customerName: 'Flatirons Brewing', address: '1805 Pearl Street, Boulder', roofType: 'Flat', panelCount: 60, batteryCount: 2, startDay: -166, crew: ['diego', 'theo'] },
  { customerName: 'Grace Holloway', projectName: 'Holloway ranch', address: '7420 Nelson Road, Longmont', roofType: 'Metal', panelCount: 48, batteryCount: 3, startDay: -150, crew: ['amara', 'theo'] },
  { customerName: 'Niwot Montessori', address: '96 Second Avenue, Niwot', roofType: 'Shingle', panelCount: 64, batteryCount: 1, startDay: -134, crew: ['theo', 'diego'] },
  { customerName: 'Summit Auto Care', address: '510 Baseline Road, Lafayette', roofType: 'Flat', panelCount: 66, batteryCount: 2, startDay: -118, crew: ['diego', 'amara'] },
  { customerName: 'Marcus Bell', projectName: 'Bell orchard', address: '3300 Hygiene Road, Longmont', roofType: 'Metal', panelCount: 50, batteryCount: 3, startDay: -102, crew: ['amara', 'diego'] },
  { customerName: 'Lyons Community Hall', address: '340 High Street, Lyons', roofType: 'Metal', panelCount: 62, batteryCount: 2, startDay: -86, crew: ['theo', 'amara'] },
  { customerName: 'Elena Petrova', projectName: 'Petrova residence', address: '58 Wildrose Way, Louisville', roofType: 'Tile', panelCount: 24, batteryCount: 1, startDay: -72, crew: ['diego', 'theo'] },
  { customerName: 'Harbor Cold Storage', address: '4900 Nautilus Court, Boulder', roofType: 'Flat', panelCount: 220, startDay: -69, crew: ['diego', 'amara', 'theo'], stalledSinceDay: -4, targetDay: -3 },
  { customerName: 'Aspen Grove Inn', address: '12 Canyon Drive, Nederland', roofType: 'Metal', panelCount: 54, batteryCount: 2, startDay: -52, crew: ['amara', 'theo'] },
  { customerName: 'Luis Alvarez', projectName: 'Alvarez residence', address: '77 Meadowlark Drive, Erie', roofType: 'Shingle', panelCount: 22, batteryCount: 1, startDay: -39, crew: ['diego', 'amara'] },
  { customerName: 'Foothill Dental', address: '2600 Broadway, Boulder', roofType: 'Flat', panelCount: 36, startDay: -31, crew: ['amara', 'theo'], stalledSinceDay: -1 },
  { customerName: 'Nora Whitfield', projectName: 'Whitfield residence', address: '418 Juniper Lane, Boulder', roofType: 'Tile', panelCount: 18, startDay: -28, crew: ['diego'] },
  { customerName: 'Anika Patel', projectName: 'Patel residence', address: '905 Coal Creek Circle, Superior', roofType: 'Shingle', panelCount: 20, batteryCount: 1, startDay: -23, crew: ['theo', 'diego'] },
  { customerName: 'Chidi Okafor', projectName: 'Okafor residence', address: '152 Dahlia Way, Louisville', roofType: 'Shingle', panelCount: 12, startDay: -20, crew: ['diego'], stalledSinceDay: -11, isOnHold: true },
  { customerName: 'Daniel Brooks', projectName: 'Brooks residence', address: '233 Sumac Avenue, Boulder', roofType: 'Shingle', panelCount: 16, startDay: -17, crew: ['amara', 'theo'] },
  { customerName: 'Mai Nguyen', projectName: 'Nguyen residence', address: '61 Harvest Lane, Lafayette', roofType: 'Tile', panelCount: 14, startDay: -13, crew: ['diego', 'theo'] },
  { customerName: 'Mesa Veterinary Clinic', address: '4550 Table Mesa Drive, Boulder', roofType: 'Flat', panelCount: 40, batteryCount: 1, startDay: -6, crew: ['theo', 'amara'] },
  { customerName: 'Cedar Street Bakery', address: '129 Cedar Street, Longmont', roofType: 'Flat', panelCount: 32, startDay: -4, crew: ['amara', 'diego'] },
  { customerName: 'Erik Lindqvist', projectName: 'Lindqvist farm', address: '8800 Oxford Road, Niwot', roofType: 'Metal', panelCount: 44, batteryCount: 2, startDay: -1, crew: [] },
];

/** The project that is being installed today. */
export const CURRENT_INSTALL_NAME = 'Whitfield residence';
export const MOUNTED_PANEL_COUNT = 12;
