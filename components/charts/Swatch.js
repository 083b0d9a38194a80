import { StyleSheet, View } from 'react-native';

/** The dot that ties a name to the colour of its series. */
const Swatch = ({ color }) => <View style={[styles.swatch, { backgroundColor: color }]} />;

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 5 },
});

export default Swatch;
