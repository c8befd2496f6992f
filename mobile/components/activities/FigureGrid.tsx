import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Figures } from '../ui/Figures';

/** The width in which "10:30:00", or the longest word of a label, fits at the usual text size. */
const MIN_COLUMN_PT = 112;

/** Three figures to a row, or two where the text is large. */
export function FigureGrid({ figures }: Pick<ComponentProps<typeof Figures>, 'figures'>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return <Figures figures={figures} columns={width >= 3 * MIN_COLUMN_PT * fontScale ? 3 : 2} />;
}
