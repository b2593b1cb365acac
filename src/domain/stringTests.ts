import Big from 'big.js';
import type { StringTest } from '../types';

const STANDARD_CELL_TEMPERATURE = 25;
const STANDARD_IRRADIANCE = 1000;
const VOC_TOLERANCE = '0.05';
const ISC_TOLERANCE = '0.1';
const SYSTEM_VOLTAGE_FACTOR = '1.25';
const LOW_VOLTAGE_LIMIT = 120;
const LOW_VOLTAGE_MIN_MEGOHMS = Big('0.5');
const DEFAULT_MIN_MEGOHMS = Big(1);

export type TestResult = 'pass' | 'warn' | 'fail';

export const FINDING_RESULTS = {
  wrong_polarity: 'fail',
  low_insulation: 'fail',
  voc_deviation: 'warn',
  isc_deviation: 'warn',
} as const satisfies Record<string, TestResult>;

/** A reason why a string test does not pass. */
type Finding = keyof typeof FINDING_RESULTS;

export type StringTestInputs = Omit<
  StringTest,
  | 'id'
  | 'created_at'
  | 'updated_at'
  | 'project_id'
  | 'user_id'
  | 'label'
  | 'module_count'
> & { module_count: number | null };

/** An expected value is null if one of its inputs is missing or the topology is not a plain string. */
export interface Evaluation {
  result: TestResult;
  findings: Finding[];
  expectedVoc: Big | null;
  expectedIsc: Big | null;
  minInsulationMegohms: Big;
}

/** Compares the readings of test with the module's data sheet. A missing reading is not compared. */
export function evaluateStringTest(test: StringTestInputs): Evaluation {
  const isPlainString = test.topology === 'string';
  const expectedVoc = isPlainString ? calculateExpectedVoc(test) : null;
  const expectedIsc = isPlainString ? calculateExpectedIsc(test) : null;
  const minInsulationMegohms = getMinInsulation(test);
  const findings: Finding[] = [];
  if (!test.polarity_correct) {
    findings.push('wrong_polarity');
  }
  if (
    test.insulation_megohms !== null &&
    minInsulationMegohms.gt(test.insulation_megohms)
  ) {
    findings.push('low_insulation');
  }
  if (exceedsTolerance(test.measured_voc, expectedVoc, VOC_TOLERANCE)) {
    findings.push('voc_deviation');
  }
  if (exceedsTolerance(test.measured_isc, expectedIsc, ISC_TOLERANCE)) {
    findings.push('isc_deviation');
  }
  const result = getWorstResult(
    findings.map(finding => FINDING_RESULTS[finding]),
  );
  return { result, findings, expectedVoc, expectedIsc, minInsulationMegohms };
}

/** Returns the worst result among tests, which are oldest first. A later test with the same label supersedes an earlier one. */
export function getOverallResult(tests: readonly StringTest[]): TestResult {
  const latestTests = new Map(tests.map(test => [test.label, test]));
  return getWorstResult(
    [...latestTests.values()].map(test => evaluateStringTest(test).result),
  );
}

function getWorstResult(results: readonly TestResult[]): TestResult {
  if (results.includes('fail')) {
    return 'fail';
  }
  return results.includes('warn') ? 'warn' : 'pass';
}

/** Returns the string's voltage at the standard cell temperature. */
function calculateRatedVoc({
  module_voc,
  module_count,
}: StringTestInputs): Big | null {
  return module_voc === null || module_count === null
    ? null
    : Big(module_voc).times(module_count);
}

function calculateExpectedVoc(test: StringTestInputs): Big | null {
  const ratedVoc = calculateRatedVoc(test);
  if (
    ratedVoc === null ||
    test.temperature_coefficient === null ||
    test.cell_temperature === null
  ) {
    return null;
  }
  const changePercent = Big(test.cell_temperature)
    .minus(STANDARD_CELL_TEMPERATURE)
    .times(test.temperature_coefficient);
  return ratedVoc.plus(ratedVoc.times(changePercent).div(100));
}

function calculateExpectedIsc({
  module_isc,
  irradiance,
}: StringTestInputs): Big | null {
  return module_isc === null || irradiance === null
    ? null
    : Big(module_isc).times(irradiance).div(STANDARD_IRRADIANCE);
}

function getMinInsulation(test: StringTestInputs): Big {
  return calculateRatedVoc(test)
    ?.times(SYSTEM_VOLTAGE_FACTOR)
    .lt(LOW_VOLTAGE_LIMIT)
    ? LOW_VOLTAGE_MIN_MEGOHMS
    : DEFAULT_MIN_MEGOHMS;
}

function exceedsTolerance(
  measured: string | null,
  expected: Big | null,
  tolerance: string,
): boolean {
  return (
    measured !== null &&
    expected !== null &&
    expected.minus(measured).abs().gt(expected.times(tolerance))
  );
}
