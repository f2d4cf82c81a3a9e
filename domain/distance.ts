import getDistance from 'geolib/es/getDistance';

export interface Position {
  lat: number;
  lng: number;
}

const PRECISION_METRES = 0.01;

export function metresBetween(from: Position, to: Position): number {
  return getDistance(from, to, PRECISION_METRES);
}
