import { listReorderedDateColumns } from '../../analysis/columnMatching';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import { formatNameList } from '../../utils/names';
import Banner from '../Banner';
import CardGrid from '../CardGrid';
import ImportQuestion from '../import/ImportQuestion';
import OptionCard from '../OptionCard';
import RowGroup from '../RowGroup';
import StatisticCard from '../StatisticCard';
import SwitchRow from '../SwitchRow';

const MAX_LISTED_NAME_COUNT = 8;
const MODES = [
  {
    mode: 'append',
    icon: 'add-circle-outline',
    label: 'Append',
    description: 'Add the file’s rows to the end',
  },
  { mode: 'replace', icon: 'sync-outline', label: 'Replace', description: 'Keep only the file’s rows' },
];

const listNames = (names) => formatNameList(names, MAX_LISTED_NAME_COUNT);

function listNotices({ fileDataset, match, affectedChartNames, mismatchCount, notices }, mode) {
  const isAppending = mode === 'append';
  const [newNames, missingNames, reorderedNames] = [
    match.newColumns,
    match.missingColumns,
    listReorderedDateColumns(match),
  ].map((columns) => columns.map(({ name }) => name));
  const warnings = [
    missingNames.length > 0 &&
      `Missing from the file, so left empty in ${isAppending ? 'the new rows' : 'every row'}: ${listNames(missingNames)}.`,
    affectedChartNames.length > 0 && `Charts that use a missing column: ${listNames(affectedChartNames)}.`,
    isAppending &&
      reorderedNames.length > 0 &&
      `The file has day and month in the other order in ${listNames(reorderedNames)}, so its dates are rewritten to match. If the dataset has them the wrong way round, change the column’s date order first.`,
    mismatchCount > 0 &&
      `The file has ${formatCount(mismatchCount, 'cell')} of another type than the column’s. The grid will mark them.`,
  ];
  const details = [
    newNames.length > 0 && `New in the file, and added to the dataset: ${listNames(newNames)}.`,
    ...notices,
    isAppending && fileDataset.totalsRowIndex !== null && 'The file’s totals row is not appended.',
  ];
  const toNotices = (messages, tone) => messages.filter(Boolean).map((message) => ({ message, tone }));
  const allNotices = [...toNotices(warnings, 'warning'), ...toNotices(details, 'info')];
  if (newNames.length + missingNames.length > 0) return allNotices;
  return [...allNotices, { tone: 'success', message: 'Every column matches. Charts and settings are kept.' }];
}

/** What a staged `update` will do with `settings`, whose `summary` is that of `summarizeUpdate`. */
const UpdatePreview = ({ update, settings, summary, onChangeSettings, onChangeChoices }) => (
  <>
    {update.questions.map((question) => (
      <ImportQuestion key={question.key} question={question} onChange={onChangeChoices} />
    ))}
    <CardGrid>
      {MODES.map(({ mode, ...option }) => (
        <OptionCard
          key={mode}
          {...option}
          isSelected={mode === settings.mode}
          onPress={() => onChangeSettings({ mode })}
        />
      ))}
    </CardGrid>
    {settings.mode === 'append' && (
      <RowGroup>
        <SwitchRow
          label="Skip rows that are already there"
          description={`${formatInteger(update.knownRowIndexes.size)} of the file’s ${formatCount(update.fileDataset.rowCount, 'row')}`}
          value={settings.skipsKnownRows}
          onChange={(skipsKnownRows) => onChangeSettings({ skipsKnownRows })}
        />
      </RowGroup>
    )}
    <CardGrid>
      <StatisticCard
        icon="add"
        label={settings.mode === 'append' ? 'Rows added' : 'Rows in the file'}
        value={formatInteger(summary.addedRowCount)}
        detail={`${formatInteger(update.fileDataset.rowCount - update.knownRowIndexes.size)} new or changed`}
      />
      <StatisticCard
        icon="list-outline"
        label="Rows after"
        value={formatInteger(summary.rowCount)}
        detail={`${formatInteger(update.dataset.rowCount)} now`}
      />
    </CardGrid>
    {listNotices(update, settings.mode).map((notice) => (
      <Banner key={notice.message} {...notice} />
    ))}
  </>
);

export default UpdatePreview;
