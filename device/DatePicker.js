import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useTheme } from '../theme';
import { DAY_MS, getLocalToday } from '../utils/formatDate';

/** The system's date picker. `value` (or null) and the argument of `onConfirm` are UTC midnights. */
const DatePicker = ({ isVisible, value, onConfirm, onCancel }) => {
  const { isDark } = useTheme();
  return (
    <DateTimePickerModal
      mode="date"
      timeZoneName="UTC"
      isVisible={isVisible}
      date={new Date(value ?? getLocalToday())}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      onConfirm={(date) => onConfirm(Math.floor(date.getTime() / DAY_MS) * DAY_MS)}
      onCancel={onCancel}
    />
  );
};

export default DatePicker;
