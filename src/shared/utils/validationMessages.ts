import Big from 'big.js';
import type { TFunction } from 'i18next';
import type { core } from 'zod';
import { getTypePattern } from '../../types';

const UPPER_LIMITS = [
  { typeName: 'Percent', limit: 100 },
  { typeName: 'SystemSize', limit: 10_000 },
];

/** Returns the message for a failed check of a generated schema. */
export function describeIssue(issue: core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === null || issue.input === undefined) {
    return t('validation.required');
  }
  switch (issue.code) {
    case 'invalid_type':
      return t(
        issue.expected === 'string'
          ? 'validation.invalid'
          : 'validation.integer',
      );
    case 'too_big': {
      const key =
        issue.origin === 'string'
          ? 'tooLong'
          : issue.origin === 'array'
            ? 'tooManyItems'
            : 'tooLarge';
      return t(`validation.${key}`, { limit: issue.maximum });
    }
    case 'too_small': {
      const key =
        issue.origin === 'string'
          ? 'tooShort'
          : issue.origin === 'array'
            ? 'tooFewItems'
            : 'tooSmall';
      return t(`validation.${key}`, { limit: issue.minimum });
    }
    case 'invalid_format':
      return describePatternMismatch(
        String(issue.input),
        issue.pattern?.slice(1, -1) ?? '',
        t,
      );
    default:
      return t('validation.invalid');
  }
}

function describePatternMismatch(
  text: string,
  pattern: string,
  t: TFunction,
): string {
  switch (pattern) {
    case getTypePattern('Email'):
      return t('validation.email');
    case getTypePattern('Phone'):
      return t('validation.phone');
    case getTypePattern('LocalDate'):
      return t('validation.date');
    default:
      return pattern.includes('(\\.\\d{1,')
        ? describeDecimalMismatch(text, pattern, t)
        : t('validation.invalid');
  }
}

function describeDecimalMismatch(
  text: string,
  pattern: string,
  t: TFunction,
): string {
  if (!/^-?\d+(\.\d+)?$/.test(text)) {
    return t('validation.number');
  }
  const value = Big(text);
  const isAccepted = (sample: string) => new RegExp(pattern).test(sample);
  if (value.lte(0) && !isAccepted('0')) {
    return t('validation.positive');
  }
  if (value.lt(0) && !isAccepted('-1')) {
    return t('validation.tooSmall', { limit: 0 });
  }
  const limit = UPPER_LIMITS.find(
    ({ typeName }) => getTypePattern(typeName) === pattern,
  )?.limit;
  if (limit && value.gt(limit)) {
    return t('validation.tooLarge', { limit });
  }
  if (!isAccepted(value.abs().round(0, Big.roundUp).toFixed())) {
    return t('validation.overflow');
  }
  return t('validation.decimalPlaces', {
    limit: [6, 3, 2].find(scale => isAccepted(`1.${'1'.repeat(scale)}`)),
  });
}
