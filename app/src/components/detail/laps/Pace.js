import {DescribedLaps} from './DescribedLaps';
import {PaceChart} from './PaceChart';
import {StintPaces} from './StintPaces';

/** The lap times and stints of the drivers who are picked out, or else of the first. */
export const Pace = ({laps, drivers}) => {
  const picked = drivers.filter(driver => driver.picked);
  const shown = picked.length > 0 ? picked : [{...drivers[0], picked: true}];
  return (
    <DescribedLaps laps={laps}>
      {described => {
        const rows = shown.map(driver => ({
          ...driver,
          laps: described.find(({driverId}) => driverId === driver.id).laps,
        }));
        return (
          <>
            <PaceChart drivers={rows} />
            <StintPaces drivers={rows} />
          </>
        );
      }}
    </DescribedLaps>
  );
};
