import {storeCommand, withOperator} from '../operator.js';

export const addLiveCommands = program => {
  const feed = program.command('feed').description('stop and restart the frames that phones get');
  for (const [name, description, done] of [
    ['pause', 'stop sending frames, so that phones show "Reconnecting"', 'Frames paused'],
    ['resume', 'send frames again', 'Frames resumed'],
  ]) {
    storeCommand(feed, name, description).action(options =>
      withOperator(options, async operate => {
        await operate(`feed.${name}`);
        console.log(done);
      }),
    );
  }
};
