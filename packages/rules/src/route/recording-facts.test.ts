import { aRecording } from '../testing/builders';
import { moving, recordingAlong, standing } from '../testing/routes';
import { factsOfRecording } from './recording-facts';

describe('the distance', () => {
  it.each([
    ['is lowered to the route when a phone claims over 1% more', 5051, 5000],
    ['stands when a phone claims less than 1% more', 5049, 5049],
    ['is never raised', 4000, 4000],
  ])('%s', (_, meters, credited) => {
    expect(factsOfRecording(recordingAlong([moving(5000)], { meters })).meters).toBe(credited);
  });

  it('of a watch stands, whatever its route measures', () => {
    const recording = recordingAlong([moving(5000)], { source: 'watch', meters: 5400 });

    expect(factsOfRecording(recording).meters).toBe(5400);
  });

  it('of a phone stands where no route is sent', () => {
    expect(factsOfRecording(aRecording({ meters: 5000 })).meters).toBe(5000);
  });
});

it('does not call one point a route', () => {
  const { route } = recordingAlong([moving(100)]);

  expect(factsOfRecording(aRecording({ route: [route[0]] })).hasRoute).toBe(false);
});

describe('the best times', () => {
  it('find the quickest kilometre wherever it starts', () => {
    const recording = recordingAlong([moving(400, 2), moving(1000, 5), moving(700, 2)]);

    expect(factsOfRecording(recording).bestSeconds).toEqual({ '1k': 200 });
  });

  it('cover every distance up to the marathon', () => {
    expect(factsOfRecording(recordingAlong([moving(42_195, 5)])).bestSeconds).toEqual({
      '1k': 200,
      '5k': 1000,
      '10k': 2000,
      half: 4219,
      marathon: 8439,
    });
  });

  it('leave out the standing before and after', () => {
    const recording = recordingAlong([standing(60), moving(5000), standing(300)]);

    expect(factsOfRecording(recording).bestSeconds['5k']).toBe(1500);
  });

  it('follow the average pace without a route', () => {
    const recording = aRecording({ meters: 8000, activeSeconds: 2400 });

    expect(factsOfRecording(recording).bestSeconds).toEqual({ '1k': 300, '5k': 1500 });
  });

  it('follow the average pace where the route shows only half of the run', () => {
    const { route } = recordingAlong([moving(2500)]);
    const recording = aRecording({ source: 'watch', meters: 5000, activeSeconds: 1500, route });

    expect(factsOfRecording(recording).bestSeconds['1k']).toBe(300);
  });
});
