// What column names say in the files of the large lotteries, in their own languages.

const NOT_BALL_PATTERN =
  /\b(set|machine|multipl\w*|\w*plier|power ?play|winners?|gagnants?|ganhadores|acertantes|gewinner|prizes?|rapport|jackpot|day|month|year|week|jour|mois|annee|dia|mes|ano|tag|monat|jahr|time|id|sum|total|odd|even|cycle|concurso|sorteo|tirage|draw ?(no|nr|num|number)|draw$)\b/;
const MAIN_POOL_BONUS_PATTERN = /bonus|complement|zusatz|suppl?\b|supplement|jolly|reserve/;
const BONUS_PATTERN =
  /(power|mega|cash|thunder|fire|life|wild|hot|gold) ?ball|\b(pb|mb|mega|stars?|euro|extra)\b|superstar|etoile|estrel|stern|lucky|chance|super ?(zahl|ball)|eurozahl|reintegro|special|trevo/;
const BALL_PATTERN = /ball|boule|bola|num|zahl|dezena|digit|winning|result|pick|daily|main|combina/;
const DEADLINE_PATTERN = /forclusion|expir|claim|deadline|next/;
const ORDINAL_PATTERN =
  /\d+(st|nd|rd|th)?|\b(first|second|third|fourth|fifth|sixth|seventh|one|two|three|four|five|six|seven)\b/g;

/** Gives "draw number" for "DrawNumber" and "etoile 1" for "Étoile_1". */
function normalizeName(name) {
  return name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[éèê]/g, 'e')
    .replace(/[úü]/g, 'u')
    .replace(/[íî]/g, 'i')
    .replace(/ñ/g, 'n')
    .replace(/[_\-.#]+/g, ' ')
    .trim();
}

/**
 * Returns `{ stem, role }`. `stem` is the name without its numbering. `role` is 'other' (not a
 * ball), 'bonus', 'ball', or null when the name says nothing.
 */
export function classifyColumnName(name) {
  const stem = normalizeName(name).replace(ORDINAL_PATTERN, '').replace(/\s+/g, ' ').trim();
  const isNumbered = stem !== normalizeName(name);
  // "Draw" counts the draws, while "Draw 1" is a ball.
  if (NOT_BALL_PATTERN.test(stem) && !(stem === 'draw' && isNumbered)) return { stem, role: 'other' };
  if (MAIN_POOL_BONUS_PATTERN.test(stem) || BONUS_PATTERN.test(stem)) return { stem, role: 'bonus' };
  return { stem, role: BALL_PATTERN.test(stem) ? 'ball' : null };
}

/** Whether lotteries use `name` for a bonus that is drawn from the main pool. */
export function isMainPoolBonusName(name) {
  return MAIN_POOL_BONUS_PATTERN.test(normalizeName(name));
}

/** Whether `name` is that of a date other than the draw's, such as the last day to claim a prize. */
export function isDeadlineName(name) {
  return DEADLINE_PATTERN.test(normalizeName(name));
}
