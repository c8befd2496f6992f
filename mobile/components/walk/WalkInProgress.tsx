import type { ReactElement } from 'react';

export function WalkInProgress(): ReactElement | null {
  return null;
}
