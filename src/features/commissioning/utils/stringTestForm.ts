import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { StringTestInputs } from '../../../domain/stringTests';
import type { FormDraft } from '../../../shared/hooks';
import { zStringTest, type StringTest } from '../../../types';

const testSchema = zStringTest.omit({
  id: true,
  created_at: true,
  updated_at: true,
  project_id: true,
  user_id: true,
});

export type TestValues = z.output<typeof testSchema>;
export type TestDraft = FormDraft<TestValues>;

/** The fields that only a plain string is asked for, left blank. */
const BLANK_STRING_FIELDS = {
  module_voc: null,
  module_isc: null,
  temperature_coefficient: null,
  cell_temperature: null,
  irradiance: null,
  measured_voc: null,
  measured_isc: null,
};

/** Hidden fields are blanked before validation, so that they are neither checked nor saved. */
export function buildTestSchema(t: TFunction) {
  return z
    .looseObject({})
    .transform((draft): unknown =>
      draft.topology === 'string'
        ? draft
        : { ...draft, ...BLANK_STRING_FIELDS },
    )
    .pipe(testSchema)
    .refine(test => test.topology !== 'string' || test.measured_voc !== null, {
      path: ['measured_voc'],
      message: t('validation.required'),
    })
    .refine(test => !(Number(test.temperature_coefficient) > 0), {
      path: ['temperature_coefficient'],
      message: t('commissioning.tests.coefficientSign'),
    });
}

function findUnusedLabel(tests: readonly StringTest[], t: TFunction): string {
  for (let number = 1; ; number++) {
    const label = t('commissioning.tests.defaultLabel', { number });
    if (!tests.some(test => test.label === label)) {
      return label;
    }
  }
}

/** Returns a new test that keeps the modules and conditions of the last of tests, and none of its readings. */
export function buildNextTest(
  tests: readonly StringTest[],
  t: TFunction,
): TestDraft {
  return {
    topology: 'string',
    module_count: null,
    ...BLANK_STRING_FIELDS,
    ...tests.at(-1),
    label: findUnusedLabel(tests, t),
    measured_voc: null,
    measured_isc: null,
    insulation_megohms: null,
    polarity_correct: true,
  };
}

/** Returns draft with null in each field that is not valid yet, such as a half-typed number. */
export function readValidInputs(draft: Partial<TestDraft>): StringTestInputs {
  const invalidFields =
    testSchema.safeParse(draft).error?.issues.map(issue => issue.path[0]) ?? [];
  return {
    ...draft,
    ...Object.fromEntries(invalidFields.map(field => [field, null])),
  } as StringTestInputs;
}
