import {useMemo} from 'react';
import {useCalendar} from './useCalendar';

const latestOfEach = entrants => [...new Map(entrants.map(each => [each.id, each])).values()];

const choicesIn = seasons => {
  // A new calendar comes out before its entry list.
  const entered = seasons.filter(({drivers}) => drivers.length > 0);
  const isCurrent = season => season === entered.at(-1);
  const driversOf = season =>
    season.drivers.map(driver => {
      const team = season.teams.find(({id}) => id === driver.teamId);
      const current = isCurrent(season) && !driver.reserve;
      return {...driver, teamName: team?.name, colour: team?.colour, current};
    });
  const teamsOf = season => season.teams.map(team => ({...team, current: isCurrent(season)}));
  return {
    drivers: latestOfEach(entered.flatMap(driversOf)),
    teams: latestOfEach(entered.flatMap(teamsOf)),
  };
};

/** The calendar's `drivers` and `teams`. Last year's are not `current`, but may still be favourites. */
export const useFavouriteChoices = () => {
  const {seasons, query} = useCalendar();
  return {...useMemo(() => choicesIn(seasons), [seasons]), query};
};
