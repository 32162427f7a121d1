import { getSoundPosition } from './post-media';

it.each([
  [0, 10],
  [15, 25],
  [25, 15],
])(
  'maps second %i of a video to second %i of a 30 s sound trimmed at 10 s',
  (elapsedSec, expected) => {
    expect(getSoundPosition(30, 10, elapsedSec)).toBe(expected);
  },
);
