import type { ReactNode } from 'react';

export function ClockCard(): ReactNode {
  return null;
}
