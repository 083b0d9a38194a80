import { formatCount } from '../../utils/formatNumber';

export function describeFormulaCells(count) {
  const subject =
    count === 1 ? '1 cell looks like a formula' : `${formatCount(count, 'cell')} look like formulas`;
  return `${subject}. A leading apostrophe keeps ${count === 1 ? 'it' : 'them'} from running in a spreadsheet.`;
}

export function describeParts(format, partCount) {
  return `This makes ${partCount} ${format.toUpperCase()} files in one ZIP.`;
}
