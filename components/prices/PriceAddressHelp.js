import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Banner from '../Banner';
import Card from '../Card';
import Section from '../Section';

const PLACEHOLDERS = [
  { name: '{asset}', description: 'The asset ID. Required.' },
  { name: '{from}', description: 'The first day.' },
  { name: '{to}', description: 'The last day.' },
];

const PriceAddressHelp = () => (
  <>
    <Section
      title="Placeholders"
      description="Plotsheet fills these in for each request, writing days as 2024-01-31."
    >
      <Card>
        {PLACEHOLDERS.map(({ name, description }) => (
          <View key={name} style={styles.row}>
            <AppText variant="labelStrong" color="primary" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="detail" style={styles.description}>
              {description}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
    <Banner message="The address may hold your provider’s key, so it stays in this device’s secure storage and is never part of a saved database." />
  </>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  name: { minWidth: 56 },
  description: { flex: 1 },
});

export default PriceAddressHelp;
