import { MAX_NAME_LENGTH } from '../../utils/limits';
import { truncateName } from '../../utils/names';

const SUFFIX_LENGTH = 7;
const LATITUDE_WORDS = ['lat', 'latitude', 'latitud', 'latitudine', 'breitengrad', 'широта', '緯度', '纬度'];
const LONGITUDE_WORDS = ['lon', 'lng', 'longitude', 'longitudine', 'längengrad', 'долгота', '経度', '经度'];
// These also mean a length or a position in a market, so they count only beside a latitude.
const AMBIGUOUS_LONGITUDE_WORDS = ['long', 'longitud'];

/** Returns a trimmed, distinct name for each header text. A name that the file has once is kept. */
export function createColumnNames(headerTexts) {
  const names = headerTexts.map((text) => truncateName(text.replace(/\s+/g, ' ')).trim());
  const takenNames = new Set(names);
  const usedNames = new Set();
  return names.map((name, index) => {
    if (name !== '' && !usedNames.has(name)) {
      usedNames.add(name);
      return name;
    }
    const baseName = name
      ? [...name].slice(0, MAX_NAME_LENGTH - SUFFIX_LENGTH).join('')
      : `Column ${index + 1}`;
    let distinctName = name || baseName;
    for (let count = 2; takenNames.has(distinctName); count += 1) distinctName = `${baseName} (${count})`;
    takenNames.add(distinctName);
    return distinctName;
  });
}

function hasWord(name, words) {
  const spacedName = name.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  return spacedName.split(/[\s\d_.,:;/()[\]°-]+/).some((word) => words.includes(word));
}

/** Returns 'lat', 'lon' or null for each of `names`. */
export function detectCoordinateTypes(names) {
  const hasLatitude = names.some((name) => hasWord(name, LATITUDE_WORDS));
  const longitudeWords = hasLatitude ? [...LONGITUDE_WORDS, ...AMBIGUOUS_LONGITUDE_WORDS] : LONGITUDE_WORDS;
  return names.map((name) => {
    const isLatitude = hasWord(name, LATITUDE_WORDS);
    if (isLatitude === hasWord(name, longitudeWords)) return null;
    return isLatitude ? 'lat' : 'lon';
  });
}
