import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectSettings} from '../store/settings';

/** The numbers of the fan's `driver` and of their `team`'s cars in a roster, and `all` of them. */
export const useFavouriteCars = roster => {
  const {favDriverId, favTeamId} = useSelector(selectSettings);
  return useMemo(() => {
    const numbersOf = isOurs => roster.filter(isOurs).map(entry => entry.number);
    const drivers = numbersOf(entry => favDriverId && entry.driverId === favDriverId);
    const team = numbersOf(entry => favTeamId && entry.teamId === favTeamId);
    return {driver: drivers[0], team, all: [...new Set([...drivers, ...team])]};
  }, [roster, favDriverId, favTeamId]);
};
