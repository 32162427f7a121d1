import { createElement, lazy, Suspense } from 'react';
import type { MapServices } from '@/lib/help/map-services';

// The coastlines are about 750 KB, so they load in a chunk of their own when a map first opens.
const DrawnMap = lazy(() => import('./drawn-map'));

export const browserMapServices: MapServices = {
  PinMap: (props) => createElement(Suspense, null, createElement(DrawnMap, props)),
};
