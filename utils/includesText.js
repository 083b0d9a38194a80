/** Whether `text` contains the trimmed `searchText`, ignoring case. */
export function includesText(text, searchText) {
  return text.toLowerCase().includes(searchText.trim().toLowerCase());
}
