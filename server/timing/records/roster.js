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

export const gridPositionOf = ({number, positionAtStart = null}, {topics, session}) =>
  session.isRace
    ? countOf(topics.TimingAppData?.Lines?.[number]?.GridPos) || positionAtStart
    : null;

/**
 * The cars of a session, with null for what the feed has not said. Timing decides who takes part,
 * because DriverList can also hold drivers who sit the session out.
 */
export const rosterOf = state => {
  const {topics, cars} = state;
  const listed = () => byCar(topics.DriverList).map(([number]) => ({number}));
  return (cars.all().length > 0 ? cars.all() : listed()).map(car => ({
    number: car.number,
    ...personOf(topics.DriverList?.[car.number]),
    gridPosition: gridPositionOf(car, state),
  }));
};
