export * from './Formatter';
export * from './labels';
export * from './links';
export * from './RecordDescriber';
export * from './toasts';
export * from './validationMessages';
