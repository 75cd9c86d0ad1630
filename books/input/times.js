// Hours, then optional minutes and seconds. A phone's number pad has no colon, so any separator or none is accepted.
const TIME_PATTERN =
  /^(\d{1,2}?)(?:[:.,\s]?(\d{2})(?:[:.]\d{2})?)?\s*(am|pm)?$/i;

/** Returns "HH:mm" for a typed time such as "930", "9.30" or "2:30 pm", or null when `text` is not a time. */
export function parseTime(text) {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, hourText, minutes = '00', meridiem] = match;
  const typedHours = Number(hourText);
  if (typedHours > (meridiem ? 12 : 23) || Number(minutes) > 59) {
    return null;
  }
  const meridiemOffset = meridiem?.toLowerCase() === 'pm' ? 12 : 0;
  const hours = meridiem ? (typedHours % 12) + meridiemOffset : typedHours;
  return `${String(hours).padStart(2, '0')}:${minutes}`;
}
