import { useState } from 'react';

import { LOG_SCALE_NOTICE } from '../../../analysis/charts/prices/priceFields';
import { useTheme } from '../../../theme';
import AppText from '../../AppText';
import Chip from '../../Chip';
import ChipRow from '../../ChipRow';
import PickerSheet from '../../PickerSheet';
import { getAverageColor } from './priceColors';

const AssetChip = ({ model: { asset, assets }, onChangeConfig }) => {
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (value) => value || '(blank)';
  return (
    <>
      <Chip icon="chevron-down" label={`Asset: ${getLabel(asset)}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title="Asset"
          options={assets.map((value) => ({ value, label: getLabel(value) }))}
          value={asset}
          onChange={(value) => onChangeConfig({ asset: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

/** Toggles the candles, the log scale and the moving averages of a live chart, and chooses its asset. */
const PriceOptionChips = ({ model, isFullScreen, onChangeConfig }) => {
  const theme = useTheme();
  const isLogRequested = model.isLogScale || model.isLogRefused;
  return (
    <>
      <ChipRow isWrapped={!isFullScreen}>
        {model.assets.length > 1 && <AssetChip model={model} onChangeConfig={onChangeConfig} />}
        {model.canShowCandles && (
          <Chip
            label="Candles"
            isSelected={model.showsCandles}
            onPress={() => onChangeConfig({ showsCandles: !model.showsCandles })}
          />
        )}
        <Chip
          label="Log"
          isSelected={isLogRequested}
          onPress={() => onChangeConfig({ isLogScale: !isLogRequested })}
        />
        {model.averages.map(({ label, optionKey, values }, index) => (
          <Chip
            key={optionKey}
            label={label}
            swatchColor={getAverageColor(theme, index)}
            isSelected={Boolean(values)}
            onPress={() => onChangeConfig({ [optionKey]: !values })}
          />
        ))}
      </ChipRow>
      {/* A card has its notices below the statistics, out of sight of these chips. */}
      {model.isLogRefused && !isFullScreen && (
        <AppText variant="caption" color="warningText">
          {LOG_SCALE_NOTICE}
        </AppText>
      )}
    </>
  );
};

export default PriceOptionChips;
