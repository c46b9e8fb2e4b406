import { readStride, readTreadmillDistance } from './stride-input';

describe('a typed stride', () => {
  it.each(['0,85', '0.85', ' .85 ', '٠٫٨٥'])('reads %j as 0.85 m', (text) => {
    expect(readStride(text)).toEqual({ strideMeters: 0.85 });
  });

  it.each(['85', '0', '', 'long'])('answers %j with the range', (text) => {
    expect(readStride(text)).toEqual({ error: 'Enter a stride from 0.30 to 2.00 m.' });
  });
});

describe('a treadmill’s distance', () => {
  it('gives the stride in kilometres', () => {
    expect(readTreadmillDistance('5,1', 6000, 'km')).toEqual({ strideMeters: 0.85 });
  });

  it('gives the stride in miles', () => {
    expect(readTreadmillDistance('3', 6000, 'mi')).toEqual({ strideMeters: 0.805 });
  });

  it('is refused with the range that the steps allow', () => {
    expect(readTreadmillDistance('51', 6000, 'km')).toEqual({
      error: 'For 6,000 steps, enter a distance from 1.80 km to 12.00 km.',
    });
  });
});
