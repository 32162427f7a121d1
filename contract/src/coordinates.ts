import { z } from 'zod';

export interface Coordinates {
  lat: number;
  lng: number;
}

// About a centimetre. Smaller fractions can underflow in PostgreSQL's trigonometric functions.
const COORDINATE_DECIMALS = 7;

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

export const latitudeSchema = z.number().min(-90).max(90).overwrite(roundCoordinate);
export const longitudeSchema = z.number().min(-180).max(180).overwrite(roundCoordinate);
