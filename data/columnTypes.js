/** How each column type is named and pictured. */
export const COLUMN_TYPES = {
  number: { label: 'Number', icon: 'calculator-outline' },
  date: { label: 'Date', icon: 'calendar-outline' },
  text: { label: 'Text', icon: 'text-outline' },
  lat: { label: 'Latitude', icon: 'location-outline' },
  lon: { label: 'Longitude', icon: 'location-outline' },
};

/** Returns `column` as an option of a `SelectField`. */
export function toColumnOption(column) {
  return { value: column.id, label: column.name, icon: COLUMN_TYPES[column.type].icon };
}
