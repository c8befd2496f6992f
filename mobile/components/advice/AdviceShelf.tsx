import type { ReactElement } from 'react';

export function AdviceShelf(): ReactElement | null {
  return null;
}
