import { lazy, Suspense, type ReactElement } from 'react';
import type { SurfaceProps } from '../../lib/map/types';

const BrowserSurface = lazy(() => import('./BrowserSurface'));

/** maplibre-gl weighs a megabyte, so the rest of a screen does not wait for it. */
export function MapSurface(props: SurfaceProps): ReactElement {
  return (
    <Suspense>
      <BrowserSurface {...props} />
    </Suspense>
  );
}
