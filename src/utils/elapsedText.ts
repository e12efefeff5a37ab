function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function clockParts(total: number) {
  const size = Math.abs(total);
  return {
    hours: Math.floor(size / 3600),
    minutes: Math.floor(size / 60) % 60,
    seconds: size % 60,
  };
}

/** H:MM:SS. The hours never roll over into days. */
export function elapsedText(total: number): string {
  const sign = total < 0 ? '−' : '';
  const { hours, minutes, seconds } = clockParts(total);
  return `${sign}${hours}:${twoDigits(minutes)}:${twoDigits(seconds)}`;
}

/** A leg or a gap, which always carries its sign. */
export function differenceText(seconds: number): string {
  return `${seconds < 0 ? '' : '+'}${elapsedText(seconds)}`;
}
