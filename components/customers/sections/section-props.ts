import type { Customer } from '@chukta/core';
import type { ReactNode } from 'react';

/** A section is the scrolling body of Customer detail for one tab. It reads its documents only while it is shown. */
export interface SectionProps {
  customer: Customer;
  /** The cards and the tabs, which scroll with the section's rows. */
  header: ReactNode;
}
