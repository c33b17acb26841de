import type { ReactNode } from 'react';

export function StatusBoard(): ReactNode {
  return null;
}
