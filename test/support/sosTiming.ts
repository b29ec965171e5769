/** The durations between the edges of one cycle, starting with the first dot. */
export const EXPECTED_CYCLE_DURATIONS_MS = [
  [200, 200, 200, 200, 200, 600],
  [600, 200, 600, 200, 600, 600],
  [200, 200, 200, 200, 200, 1400],
].flat();

export function getEdgeIntervalsMs(edges) {
  return edges.slice(1).map((edge, index) => edge.timeMs - edges[index].timeMs);
}

/** The largest distance of a torch edge from its deadline on a timeline that starts at `originMs`. */
export function getMaxEdgeErrorMs(edges, originMs) {
  let deadlineMs = originMs;
  let maxErrorMs = 0;
  edges.forEach(({ timeMs }, index) => {
    maxErrorMs = Math.max(maxErrorMs, Math.abs(timeMs - deadlineMs));
    deadlineMs +=
      EXPECTED_CYCLE_DURATIONS_MS[index % EXPECTED_CYCLE_DURATIONS_MS.length];
  });
  return maxErrorMs;
}

/** Makes each timer from 0 to 22 ms late, in a repeatable order. */
export function simulateLateTimers(clock) {
  let timerCount = 0;
  clock.getTimerLatencyMs = () => (timerCount++ * 7) % 23;
}
