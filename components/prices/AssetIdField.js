import { MAX_ASSET_ID_LENGTH } from '../../services/prices/priceRequest';
import { getUserMessage } from '../../utils/messages';
import TextField from '../TextField';

/** The field for an asset id. It shows `error` when that is about the id. Other props go to `TextField`. */
const AssetIdField = ({ error, ...fieldProps }) => (
  <TextField
    label="Asset ID"
    placeholder="AAPL, EURUSD, XAU…"
    autoCapitalize="none"
    autoCorrect={false}
    maxLength={MAX_ASSET_ID_LENGTH}
    returnKeyType="go"
    error={error?.code === 'PRICE_ASSET_INVALID' ? getUserMessage(error) : undefined}
    {...fieldProps}
  />
);

export default AssetIdField;
