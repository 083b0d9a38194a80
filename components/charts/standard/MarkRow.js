import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import Touchable from '../../Touchable';
import ChartReadout from '../ChartReadout';
import DetailsBox from './DetailsBox';

/**
 * One row of a list of marks. A tap selects it, and the selected row has `readout`, the props of a
 * `ChartReadout`, which opens below it because the top of a long list is out of view.
 */
const MarkRow = ({ mode, label, readout, onPress, style, children }) => {
  if (mode === 'export') return <View style={style}>{children}</View>;
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-selected={Boolean(readout)}
        onPress={onPress}
        style={[styles.row, style]}
      >
        {children}
      </Touchable>
      {readout ? (
        <DetailsBox>
          <ChartReadout {...readout} wrapsTitle />
        </DetailsBox>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE },
});

export default MarkRow;
