// The first match wins, so "Light rain with thunder" is a thunderstorm.
const ICONS_BY_PATTERN = [
  [/thunder|storm|lightning|gewitter|orage|tormenta/i, 'thunderstorm'],
  [/snow|sleet|blizzard|hail|flurr|\bic[ey]\b|schnee|neige|nieve/i, 'snow'],
  [/rain|drizzle|shower|regen|pluie|lluvia/i, 'rainy'],
  [/fog|mist|haz[ey]|smoke|dust|nebel|brouillard|niebla/i, 'reorder-three'],
  [
    /part(ly|ial)|(few|scattered|broken) clouds|mostly (sunny|clear)|sunny (spells|intervals)/i,
    'partly-sunny',
  ],
  [/cloud|overcast|w[oö]lk|bedeckt|nuag|couvert|nub[el]/i, 'cloudy'],
  [/sun|clear|fair|sonn|klar|soleil|soleado|despejado/i, 'sunny'],
  [/wind|breez|gale|gust/i, 'flag'],
];

/** Returns the Ionicon for a condition as the dataset words it, or a thermometer if it is unknown. */
export function getConditionIcon(condition) {
  return ICONS_BY_PATTERN.find(([pattern]) => pattern.test(condition))?.[1] ?? 'thermometer-outline';
}
