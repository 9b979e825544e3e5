import {byCar, countOf, textOf} from '../values.js';

const colourOf = value => {
  const [, digits] = /^#?([0-9a-f]{6})$/i.exec(textOf(value)) ?? [];
  return digits ? `#${digits.toUpperCase()}` : null;
};

const personOf = driver => {
  const firstName = textOf(driver?.FirstName);
  const lastName = textOf(driver?.LastName);
  return {
    code: textOf(driver?.Tla),
    name: firstName && lastName ? `${firstName} ${lastName}` : textOf(driver?.FullName),
    firstName,
    lastName,
    teamName: textOf(driver?.TeamName),
    colour: colourOf(driver?.TeamColour),
  };
};

/**
 * The cars of a session, with null for what the feed has not said. Timing decides who takes part,
 * because DriverList can also hold drivers who sit the session out.
 */
export const rosterOf = ({state, timing, race}) => {
  const timed = timing.numbers();
  const numbers = timed.length > 0 ? timed : byCar(state.DriverList).map(([number]) => number);
  const gridPositionOf = number =>
    countOf(state.TimingAppData?.Lines?.[number]?.GridPos) || timing.positionAtStart(number);
  return numbers.map(number => ({
    number,
    ...personOf(state.DriverList?.[number]),
    gridPosition: race ? gridPositionOf(number) : null,
  }));
};
