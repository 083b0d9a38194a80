import { useState } from 'react';

import { FULL_RANGE } from '../../analysis/lottery/ranges';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import DateField from '../DateField';

const DateRangeSheet = ({ initialRange, onChange, onClose }) => {
  const [range, setRange] = useState(initialRange);
  const { startDate, endDate } = range;
  const isReversed = startDate !== null && endDate !== null && endDate < startDate;

  function handleApply() {
    onClose();
    onChange(range);
  }

  const footer = (
    <ButtonRow>
      <Button label="Clear" variant="neutral" onPress={() => setRange(FULL_RANGE)} />
      <Button label="Apply" disabled={isReversed} onPress={handleApply} />
    </ButtonRow>
  );

  return (
    <BottomSheet title="Date range" subtitle="Both days are included" footer={footer} onClose={onClose}>
      <DateField
        label="From"
        placeholder="The first draw"
        value={startDate}
        onChange={(date) => setRange({ ...range, startDate: date })}
      />
      <DateField
        label="To"
        placeholder="The latest draw"
        value={endDate}
        error={isReversed && 'The last day cannot be before the first.'}
        onChange={(date) => setRange({ ...range, endDate: date })}
      />
    </BottomSheet>
  );
};

export default DateRangeSheet;
