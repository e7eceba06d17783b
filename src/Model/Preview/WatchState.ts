/** The moment and mode in which a face is evaluated. */
export interface WatchState {
  /** Epoch milliseconds. The face shows them as local time. */
  time: number;
  isDim: boolean;
  /** The elapsed time of the running stopwatch, or 0 if it has not started. */
  stopwatchMs: number;
}

/** The pose for still pictures: at 10:09:33 the three hands are apart and leave the usual widget positions free. */
export const SHOWCASE_STATE: WatchState = {
  time: new Date(2027, 0, 10, 10, 9, 33).getTime(),
  isDim: false,
  stopwatchMs: 0,
};
