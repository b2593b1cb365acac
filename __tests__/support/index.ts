export * from '../../dev/fakes';
export * from './clients';
