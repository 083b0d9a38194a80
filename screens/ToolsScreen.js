import ActionCard from '../components/ActionCard';
import CardGrid from '../components/CardGrid';
import ErrorBanner from '../components/ErrorBanner';
import Icon from '../components/Icon';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { useImportPicker } from '../hooks/useImportPicker';

const ToolsScreen = ({ navigation }) => {
  const picker = useImportPicker({ nextRoute: 'Export' });
  return (
    <Screen isTab title="Tools">
      <ScrollContent>
        <ErrorBanner error={picker.error} />
        <CardGrid>
          <ActionCard
            icon="swap-horizontal"
            title="Convert a file"
            description="To CSV, Excel, Word, PDF or JPG"
            onPress={picker.pickFiles}
          />
          <ActionCard
            icon="pulse"
            title="Live chart"
            description="Replay a price history and read its figures"
            onPress={() => navigation.navigate('LiveChart', {})}
          />
          <ActionCard
            icon="podium"
            title="Lottery analysis"
            description="Frequencies, gaps and pairs of past draws"
            onPress={() => navigation.navigate('LotteryAnalysis', {})}
          />
          <ActionCard
            icon="dice"
            title="Lottery simulator"
            description="Up to 10,000 draws that repeat exactly"
            onPress={() => navigation.navigate('LotterySimulator', {})}
          />
        </CardGrid>
        <RowGroup>
          <ListRow
            icon="time-outline"
            label="Recent exports"
            description="Share a file again, or delete it"
            trailing={<Icon name="chevron-forward" />}
            onPress={() => navigation.navigate('RecentExports')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};

export default ToolsScreen;
