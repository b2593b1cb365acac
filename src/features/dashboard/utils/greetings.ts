import { getWallClock } from '../../../domain/dates';

export function getFirstName(name: string): string {
  return name.split(/\s/)[0];
}

export function getDayPeriod(
  now: number,
  timeZone: string,
): 'morning' | 'afternoon' | 'evening' {
  const [, time] = getWallClock(now, timeZone).split('T');
  if (time < '12:00') {
    return 'morning';
  }
  return time < '18:00' ? 'afternoon' : 'evening';
}
