// A favourite event keeps its members, time of day and length. Its notes stay out of it, because
// favourites are shared with other devices.
import { lengthOf, spanFields } from './eventForm';

export const favoriteOf = (form, memberIds) => ({
  kind: 'event',
  label: form.title,
  payload: JSON.stringify({
    memberIds,
    allDay: form.allDay,
    startMinutes: form.startMinutes,
    length: lengthOf(form),
  }),
});

/** The form fields for a favourite on a day, at its usual time unless `minutes` are given. */
export function fieldsOfFavorite({ label, payload }, { day, minutes }, aliases) {
  const { memberIds, allDay, startMinutes, length } = JSON.parse(payload);
  return {
    title: label,
    allDay,
    memberIds: memberIds.map((id) => aliases.get(id)).filter(Boolean),
    ...spanFields(day, allDay ? startMinutes : (minutes ?? startMinutes), length),
  };
}
