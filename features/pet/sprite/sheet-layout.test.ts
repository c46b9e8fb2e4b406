import { CLIPS, frameAfter } from './sheet-layout';

describe('frameAfter', () => {
  it('goes through a clip once a cycle, and starts again', () => {
    const frames = [0, 0.5, 0.99, 1, 1.5].map((cycles) => frameAfter(cycles, CLIPS.run));

    expect(frames).toEqual([16, 20, 23, 16, 20]);
  });
});
