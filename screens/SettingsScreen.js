import Icon from '../components/Icon';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import Section from '../components/Section';
import SegmentedControl from '../components/SegmentedControl';
import SampleDataRow from '../components/settings/SampleDataRow';
import StorageRows from '../components/settings/StorageRows';
import { useServices } from '../hooks/contexts';
import { useQuery } from '../hooks/useQuery';
import { version } from '../package.json';
import { useSetting } from '../stores/settingsStore';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const SettingsScreen = ({ navigation }) => {
  const [themeMode, setThemeMode] = useSetting('themeMode');
  const { data: hasPriceAddress } = useQuery(useServices().prices.hasPriceAddress, ['prices']);
  const chevron = <Icon name="chevron-forward" />;
  return (
    <Screen title="Settings">
      <ScrollContent>
        <Section title="Theme">
          <SegmentedControl label="Theme" options={THEME_OPTIONS} value={themeMode} onChange={setThemeMode} />
        </Section>
        <Section title="Data">
          <RowGroup>
            <ListRow
              icon="link-outline"
              label="Price address"
              description={hasPriceAddress ? 'Set' : 'Add one to download prices'}
              trailing={chevron}
              onPress={() => navigation.navigate('PriceAddress')}
            />
            <SampleDataRow />
          </RowGroup>
        </Section>
        <Section title="Storage">
          <StorageRows />
        </Section>
        <Section title="About">
          <RowGroup>
            <ListRow icon="information-circle-outline" label="Version" value={version} />
            <ListRow
              icon="ribbon-outline"
              label="Open-source licences"
              trailing={chevron}
              onPress={() => navigation.navigate('Licences')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
