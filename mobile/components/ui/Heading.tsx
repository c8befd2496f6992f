import type { ComponentProps, ReactElement } from 'react';
import { AppText } from './AppText';

/** Titles are large already. Grown as much as body text, a long word would break on a small phone. */
const MAX_TITLE_SCALE = 1.25;
const MAX_SECTION_SCALE = 1.5;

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
      maxFontSizeMultiplier={level === 1 ? MAX_TITLE_SCALE : MAX_SECTION_SCALE}
      {...text}
    />
  );
}
