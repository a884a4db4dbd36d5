/** The instant's time of day, on another day. */
export const onDay = (instant: number, day: Date) =>
  new Date(instant).setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
