import { useState } from 'react';

import Dialog from '../../components/Dialog';
import TextField from '../../components/TextField';
import { formatIsoDate } from '../../utils/formatDate';

const DateDialog = ({ value, onConfirm, onCancel }) => {
  const [text, setText] = useState(value === null ? '' : formatIsoDate(value).slice(0, 10));
  const epochMs = Date.parse(`${text}T00:00:00Z`);
  return (
    <Dialog
      title="Choose a date"
      confirmLabel="Set date"
      onConfirm={() => Number.isNaN(epochMs) || onConfirm(epochMs)}
      onCancel={onCancel}
    >
      <TextField label="Date (YYYY-MM-DD)" value={text} onChangeText={setText} />
    </Dialog>
  );
};

/** Stands in for `device/DatePicker.js` with a typed date. */
const DatePickerStandIn = ({ isVisible, ...dialogProps }) =>
  isVisible ? <DateDialog {...dialogProps} /> : null;

export default DatePickerStandIn;
