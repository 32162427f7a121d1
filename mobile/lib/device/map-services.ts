import type { MapServices } from '../help/map-services';

export const deviceMapServices: MapServices = {};
