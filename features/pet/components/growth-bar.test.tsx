import { act, render, screen } from '@testing-library/react-native';

import { GROWTH_MS, GrowthBar } from './growth-bar';

const CUB = { name: 'Biscuit', form: 1, meters: 49_500 } as const;
const YOUNGSTER = { name: 'Biscuit', form: 2, meters: 65_000 } as const;
const RUNNER = { name: 'Biscuit', form: 3, meters: 250_000 } as const;

jest.useFakeTimers();

describe('GrowthBar', () => {
  it('gives the distance to the next form in the runner’s units', () => {
    render(<GrowthBar pet={CUB} units="mi" />);

    expect(screen.getByText('0.32 mi to form 2')).toBeOnTheScreen();
  });

  it('gives the distance run together once the pet is grown', () => {
    render(<GrowthBar pet={RUNNER} units="km" />);

    expect(screen.getByText('250.00 km together')).toBeOnTheScreen();
  });

  it('fills the old stage before it starts on the new one', () => {
    render(<GrowthBar pet={YOUNGSTER} from={CUB} units="km" />);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });

    act(() => jest.advanceTimersByTime(GROWTH_MS));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 10 });
  });
});
