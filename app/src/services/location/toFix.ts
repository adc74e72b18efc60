import type { Fix } from '@bjnav/core/guidance';

interface Coordinates {
  latitude: number;
  longitude: number;
  accuracy: number | null;
  speed: number | null;
  heading: number | null;
}

// For a value that it lacks, iOS gives -1 and a browser null or NaN.
const known = (value: number | null): number | null => (value !== null && value >= 0 ? value : null);

export function toFix({ latitude, longitude, accuracy, speed, heading }: Coordinates, atMs: number): Fix {
  return {
    lat: latitude,
    lng: longitude,
    atMs,
    accuracyM: known(accuracy),
    speed: known(speed),
    // Android says north when it stands still.
    heading: speed === 0 ? null : known(heading),
  };
}
