export const eventsErrors = {
  event_start_in_past: 400,
  event_end_before_start: 400,
  event_too_long: 400,
  local_time_nonexistent: 400,
  capacity_below_going: 409,
  event_cancelled: 409,
  event_ended: 409,
  event_limit_reached: 429,
} as const;
