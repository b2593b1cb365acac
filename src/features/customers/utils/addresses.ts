import type { Customer } from '../../../types';

export function isBilledAtSite(customer: Customer): boolean {
  return (
    customer.site_address !== null &&
    customer.billing_address === customer.site_address
  );
}

export function joinAddressLines(address: string): string {
  return address.replace(/,?\s*\n\s*/g, ', ');
}
