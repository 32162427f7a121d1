import type { MapServices } from '@/lib/help/map-services';

export const browserMapServices: MapServices = {};
