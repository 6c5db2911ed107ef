import { estimateOutdoorAirFraction } from './outdoorAirFraction';

const estimateFraction = (outdoor, returned, mixed) =>
  estimateOutdoorAirFraction({ outdoor, returned, mixed, accuracy: 0.5 });

test.each([
  [95, 75, 79, 0.03],
  [80, 75, 76, 0.13],
  [55, 75, 71, 0.03],
])('%d, %d and %d give one fifth ± %d', (outdoor, returned, mixed, uncertainty) => {
  expect(estimateFraction(outdoor, returned, mixed)).toEqual({
    status: 'valid',
    fraction: expect.closeTo(0.2, 9),
    uncertainty: expect.closeTo(uncertainty, 2),
  });
});

test.each([
  [75, 75, 75, 'tooClose'],
  [76, 75, 75.4, 'tooClose'],
  [95, 75, 74, 'outsideRange'],
  [95, 75, 96, 'outsideRange'],
])('%d, %d and %d give %s', (outdoor, returned, mixed, status) => {
  expect(estimateFraction(outdoor, returned, mixed)).toEqual({ status });
});
