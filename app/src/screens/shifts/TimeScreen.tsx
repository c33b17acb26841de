import type { ReactNode } from 'react';

export function TimeScreen(): ReactNode {
  return null;
}
