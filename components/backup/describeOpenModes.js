import { formatCount } from '../../utils/formatNumber';
import { describeDatasetsAndCharts } from './describeContents';

function describeAdditions(summary) {
  const otherRecords =
    summary.otherCount > 0 ? formatCount(summary.otherCount, 'export or lottery record') : null;
  return describeDatasetsAndCharts(summary) ?? otherRecords;
}

/** Says what Merge will do. `summary` is undefined until the file has been compared with the device. */
export function describeMerge(summary) {
  if (!summary) return 'Keeps everything on this device and adds what it lacks.';
  const additions = describeAdditions(summary);
  if (!additions) return 'Adds nothing: this device already has everything in the file.';
  const hasCopies = [...summary.actionsByDatasetId.values()].includes('copy');
  const copies = hasCopies ? ' Where a dataset differs, you get both versions.' : '';
  return `Keeps everything on this device and adds ${additions}.${copies}`;
}

export function describeMergeResult(summary) {
  const additions = describeAdditions(summary);
  return additions ? `Added ${additions}` : 'Nothing to add. This device already has it all.';
}

/** Says what Replace will do to the device that `overview` describes. */
export function describeReplace(overview) {
  if (overview?.isEmpty) return 'Restores the file exactly. This device has nothing to remove.';
  const contents = overview && describeDatasetsAndCharts(overview);
  return `Removes ${contents ? `the ${contents}` : 'everything'} on this device and restores the file exactly. A restore point is saved first, so you can go back.`;
}
