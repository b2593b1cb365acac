import { SCENARIOS, type Scenario } from './scenarios';
import type { Screen } from './screens';
import { DEVICES, type Device } from './variants';

export interface Selection {
  scenarios: Scenario[];
  devices: Device[];
  hasReadmeImage: boolean;
  includesScreen(screen: Screen): boolean;
}

const README_ARGUMENT = 'readme';
const VARIANTS = DEVICES.flatMap(device => device.variants);

/** Returns the options that args names, or all of them if it names none. */
function selectByName<Option extends { name: string }>(
  options: Option[],
  args: string[],
): Option[] {
  const selected = options.filter(option => args.includes(option.name));
  return selected.length > 0 ? selected : options;
}

export function parseSelection(args: string[]): Selection {
  const screenPrefixes = args.filter(arg => /^[A-Z]/.test(arg));
  const names = [...SCENARIOS, ...VARIANTS]
    .map(({ name }) => name)
    .concat(README_ARGUMENT);
  const unknownArg = args.find(
    arg => !names.includes(arg) && !screenPrefixes.includes(arg),
  );
  if (unknownArg) {
    throw new Error(
      `Unknown argument "${unknownArg}". Pass a screen's name or one of: ${names.join(', ')}`,
    );
  }
  const isReadmeOnly = args.length === 1 && args[0] === README_ARGUMENT;
  const variants = isReadmeOnly ? [] : selectByName(VARIANTS, args);
  return {
    scenarios: selectByName(SCENARIOS, args),
    devices: DEVICES.map(device => ({
      ...device,
      variants: device.variants.filter(variant => variants.includes(variant)),
    })).filter(device => device.variants.length > 0),
    hasReadmeImage: args.length === 0 || args.includes(README_ARGUMENT),
    includesScreen: ({ name }) =>
      screenPrefixes.length === 0 ||
      screenPrefixes.some(prefix => name.startsWith(prefix)),
  };
}
