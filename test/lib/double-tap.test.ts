import { createDoubleTapFilter } from '@/lib/double-tap';

const [button, other] = [
  { control: {}, repeats: false },
  { control: {}, repeats: false },
];
const stepper = { control: {}, repeats: true };

test.each([
  [
    'a double tap counts once',
    [
      [button, 0],
      [button, 180],
    ],
    [true, false],
  ],
  [
    'its second half reaches nothing that slid under it',
    [
      [button, 0],
      [other, 180, 15],
    ],
    [true, false],
  ],
  [
    'nor does a third',
    [
      [button, 0],
      [stepper, 250],
      [stepper, 500],
    ],
    [true, false, false],
  ],
  [
    'a stepper counts every press',
    [
      [stepper, 0],
      [stepper, 90],
      [stepper, 180],
    ],
    [true, true, true],
  ],
  [
    'a quick tap elsewhere counts',
    [
      [stepper, 0],
      [button, 90, 48],
    ],
    [true, true],
  ],
  [
    'so does a later one',
    [
      [button, 0],
      [other, 400],
    ],
    [true, true],
  ],
])('%s', (_, presses, meant) => {
  const isMeant = createDoubleTapFilter();
  expect(
    presses.map(([on, downAt, x = 0]) => isMeant({ ...on, x, y: 0, downAt, upAt: downAt + 60 })),
  ).toEqual(meant);
});
