import {mergeUpdate} from '../merge.js';
import {createCars} from './cars.js';
import {createCourse} from './course.js';
import {createRaceControl} from './raceControl.js';
import {createSession} from './session.js';
import {weatherOf} from './weather.js';

const NO_LINES = [];

/**
 * The one reading of the feed: the session, its cars, race control and the weather as they now
 * stand. The tower and the records both read it, and neither changes it.
 */
export const createSessionState = type => {
  const topics = {};
  const course = createCourse();
  const control = createRaceControl();
  const session = createSession({type, topics, course});
  const cars = createCars({type, topics, course, control, session});

  const state = {
    type,
    /** Each topic with its updates merged. */
    topics,
    course,
    control,
    session,
    cars,
    weather: null,

    /** Returns what the message did to each car's timing: `{car, update, isNewLap, changesLane}`. */
    push: message => {
      const {topic, data, snapshot} = message;
      if (topic === 'Position' || topic === 'CarData') return NO_LINES;
      topics[topic] = mergeUpdate(snapshot ? null : topics[topic], data);
      if (topic === 'WeatherData') state.weather = weatherOf(topics[topic]) ?? state.weather;
      course.push(message);
      control.push(message);
      session.push(message);
      return cars.push(message);
    },
  };
  return state;
};
