import type {Position} from '../distance';

// One box around all of Japan would also hold Korea and Vladivostok.
const AREAS = {
  hokkaido: {south: 41.3, north: 45.6, west: 139.3, east: 149},
  easternHonshu: {south: 32.4, north: 41.6, west: 135, east: 142.2},
  westernJapan: {south: 30, north: 36.4, west: 129.7, east: 135},
  westernKyushu: {south: 30, north: 34, west: 128.3, east: 129.7},
  tsushima: {south: 34, north: 34.8, west: 129.1, east: 129.7},
  nanseiIslands: {south: 24, north: 30, west: 122.9, east: 131.4},
  ogasawaraIslands: {south: 20.4, north: 32.4, west: 136, east: 154},
};

export function isInJapan({lat, lng}: Position): boolean {
  return Object.values(AREAS).some(
    ({south, north, west, east}) =>
      lat >= south && lat <= north && lng >= west && lng <= east,
  );
}
