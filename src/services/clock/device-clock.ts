import { type Clock } from './clock';

export const deviceClock: Clock = {
  now: () => new Date(),
  wallClock: () => ({ uses12Hours: false, at: (time) => new Date(time) }),
};
