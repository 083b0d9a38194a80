import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../theme';
import ListRow from './ListRow';

/** A labelled switch whose whole row is the control. */
const SwitchRow = ({ value, onChange, ...rowProps }) => {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.icon, true: colors.primary }}
            thumbColor="#FFFFFF"
            activeThumbColor="#FFFFFF"
          />
        </View>
      }
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

export default SwitchRow;
