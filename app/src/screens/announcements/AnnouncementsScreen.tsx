import type { ReactNode } from 'react';

export function AnnouncementsScreen(): ReactNode {
  return null;
}
