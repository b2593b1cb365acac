export * from './Formatter';
export * from './links';
export * from './toasts';
export * from './validationMessages';
