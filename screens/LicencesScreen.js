import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import AppText from '../components/AppText';
import Screen from '../components/Screen';
import licences from '../data/licences.json';
import { createThemedStyles } from '../theme';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';

const DATA_CREDITS = [
  { name: 'Natural Earth country outlines', licence: 'Public domain', copyright: 'Through world-atlas' },
];
const ENTRIES = [...DATA_CREDITS, ...licences];

const LicencesScreen = () => {
  const styles = useStyles();

  const renderEntry = ({ item: { name, licence, copyright } }) => (
    <View accessible style={styles.entry}>
      <AppText variant="labelStrong">{name}</AppText>
      <AppText variant="caption" color="secondaryText">
        {[licence, copyright].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );

  return (
    <Screen title="Open-source licences" subtitle="Plotsheet is built on this work">
      <FlashList data={ENTRIES} keyExtractor={({ name }) => name} renderItem={renderEntry} />
    </Screen>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  entry: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 2,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));

export default LicencesScreen;
