import Card from '../components/Card';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import Section from '../components/Section';
import SegmentedControl from '../components/SegmentedControl';
import { version } from '../package.json';
import { useSetting } from '../stores/settingsStore';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const SettingsScreen = ({ navigation }) => {
  const [themeMode, setThemeMode] = useSetting('themeMode');
  return (
    <Screen title="Settings">
      <ScrollContent>
        <Section title="Theme">
          <SegmentedControl label="Theme" options={THEME_OPTIONS} value={themeMode} onChange={setThemeMode} />
        </Section>
        <Card>
          <ListRow
            icon="link-outline"
            label="Price address"
            onPress={() => navigation.navigate('PriceAddress')}
          />
          <ListRow icon="information-circle-outline" label="Version" value={version} />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
