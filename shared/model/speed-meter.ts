const WINDOW_MS = 3000;

/** Takes the running total of bytes now and then, and gives the recent bytes a second. */
export function createSpeedMeter(startMs: number): (bytes: number, nowMs: number) => number {
  const readings = [{ bytes: 0, ms: startMs }];
  return (bytes, nowMs) => {
    readings.push({ bytes, ms: nowMs });
    while (nowMs - readings[1].ms >= WINDOW_MS) readings.shift();
    const [oldest] = readings;
    return nowMs > oldest.ms
      ? Math.round(((bytes - oldest.bytes) * 1000) / (nowMs - oldest.ms))
      : 0;
  };
}
