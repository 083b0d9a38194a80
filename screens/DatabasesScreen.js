import ActionCard from '../components/ActionCard';
import ContentStatistics from '../components/backup/ContentStatistics';
import DatabaseFileCard from '../components/backup/DatabaseFileCard';
import CardGrid from '../components/CardGrid';
import ErrorBanner from '../components/ErrorBanner';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import Section from '../components/Section';
import { useAdapters, useServices } from '../hooks/contexts';
import { useQuery } from '../hooks/useQuery';
import { useTask } from '../hooks/useTask';
import { formatLocalDateTime } from '../utils/formatDate';

const OVERVIEW_TOPICS = ['datasets', 'charts', 'lottery', 'exports', 'backups'];

function describeLastSave(lastSavedAt, isEmpty) {
  if (lastSavedAt) return `Last saved ${formatLocalDateTime(lastSavedAt)}`;
  return isEmpty ? 'Nothing to save yet. Import a file first.' : 'Not saved yet';
}

const DatabasesScreen = ({ navigation }) => {
  const { filePicker } = useAdapters();
  const query = useQuery(useServices().backups.getOverview, OVERVIEW_TOPICS);
  const pickTask = useTask();

  const handleOpen = () =>
    pickTask.run(async () => {
      const [file] = await filePicker.pickFiles();
      if (file) navigation.navigate('OpenDatabase', { file, isPicked: true });
    });

  const renderFile = (file) => <DatabaseFileCard key={file.uri} file={file} />;

  function renderOverview({ lastSavedAt, isEmpty, files, ...counts }) {
    const savedFiles = files.filter((file) => !file.isRestorePoint);
    const restorePoints = files.filter((file) => file.isRestorePoint);
    return (
      <ScrollContent>
        <Section title="On this device" description={describeLastSave(lastSavedAt, isEmpty)}>
          <ContentStatistics {...counts} byteCount={isEmpty ? 0 : counts.byteCount} />
        </Section>
        <CardGrid>
          <ActionCard
            icon="save"
            title="Save database"
            description="Every dataset and chart in one file"
            disabled={isEmpty}
            onPress={() => navigation.navigate('SaveDatabase', {})}
          />
          <ActionCard
            icon="folder-open"
            title="Open database"
            description="Restore or merge a saved file"
            onPress={handleOpen}
          />
        </CardGrid>
        <ErrorBanner error={pickTask.error} />
        <Section
          title="Saved files"
          description={
            savedFiles.length > 0
              ? 'Deleting the app deletes these, so keep a copy elsewhere.'
              : 'None yet. Each database that you save is listed here.'
          }
        >
          {savedFiles.map(renderFile)}
        </Section>
        {restorePoints.length > 0 && (
          <Section title="Restore points" description="Your data as it was before each Replace.">
            {restorePoints.map(renderFile)}
          </Section>
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen isTab title="Databases">
      <QueryView query={query}>{renderOverview}</QueryView>
    </Screen>
  );
};

export default DatabasesScreen;
