import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import SearchView from '../components/search/SearchView';
import { useDataset } from '../hooks/useDataset';

const SearchScreen = ({ route }) => {
  const { datasetId, filter } = route.params;
  const query = useDataset(datasetId);
  if (query.data) return <SearchView dataset={query.data} initialFilter={filter} />;
  return (
    <Screen title="Search">
      <QueryView query={query} />
    </Screen>
  );
};

export default SearchScreen;
