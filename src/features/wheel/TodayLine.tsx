export function TodayLine() {
  return null;
}
