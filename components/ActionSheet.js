import { View } from 'react-native';

import BottomSheet from './BottomSheet';
import ListRow from './ListRow';

/**
 * A menu of `actions`, each `{ label, icon, description, isDestructive, keepsOpen, onPress }`.
 * A press calls `onClose`, unless the action `keepsOpen` the menu to show a further step.
 */
const ActionSheet = ({ title, subtitle, actions, onClose }) => (
  <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
    <View>
      {actions.map(({ onPress, keepsOpen, ...action }) => (
        <ListRow
          key={action.label}
          {...action}
          onPress={() => {
            if (!keepsOpen) onClose();
            onPress();
          }}
        />
      ))}
    </View>
  </BottomSheet>
);

export default ActionSheet;
