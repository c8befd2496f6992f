import type { ComponentProps, ReactElement } from 'react';
import { AppText } from './AppText';

/** A title that screen readers can jump to. Level 1 names the screen, and level 2 a section. */
export function Heading({
  level = 2,
  ...text
}: ComponentProps<typeof AppText> & { level?: 1 | 2 }): ReactElement {
  return (
    <AppText
      role="heading"
      {...{ 'aria-level': level }}
      variant={level === 1 ? 'display' : 'heading'}
      {...text}
    />
  );
}
