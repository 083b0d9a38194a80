import { useState } from 'react';
import { Keyboard } from 'react-native';

import { parseIsoDate } from '../../analysis/prices/pricePoints';
import { useServices, useSnackbar } from '../../hooks/contexts';
import { useTask } from '../../hooks/useTask';
import { formatDay } from '../../utils/formatDate';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { getUserMessage } from '../../utils/messages';
import Banner from '../Banner';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ConfirmDialog from '../ConfirmDialog';
import DiscardGuard from '../DiscardGuard';
import ErrorBanner from '../ErrorBanner';
import IconButton from '../IconButton';
import ProgressPanel from '../ProgressPanel';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import TextField from '../TextField';
import AssetIdField from './AssetIdField';
import PriceAddressHelp from './PriceAddressHelp';

const FIELD_ERROR_CODES = ['PRICE_ADDRESS_INVALID', 'PRICE_ASSET_INVALID'];

function describeTestResult(points) {
  const pricedPoints = points.filter(({ price }) => price !== null);
  const { date, price } = pricedPoints[pricedPoints.length - 1];
  return `It works: ${formatCount(pricedPoints.length, 'price')}, the latest ${formatNumber(price)} on ${formatDay(parseIsoDate(date))}.`;
}

/** Edits, tests, saves and removes the price address. `savedAddress` is '' when there is none. */
const PriceAddressForm = ({ savedAddress }) => {
  const { prices } = useServices();
  const showSnackbar = useSnackbar();
  const [address, setAddress] = useState(savedAddress);
  const [assetId, setAssetId] = useState('');
  const [testResult, setTestResult] = useState(null);
  const [isRemoving, setIsRemoving] = useState(false);
  const testTask = useTask();
  const saveTask = useTask();
  const error = saveTask.error ?? testTask.error;
  const hasChanges = address.trim() !== savedAddress;
  const isSaved = savedAddress !== '' && !hasChanges;

  function clearOutcome() {
    setTestResult(null);
    testTask.clearError();
    saveTask.clearError();
  }

  const createChangeHandler = (setValue) => (text) => {
    setValue(text);
    testTask.cancel();
    clearOutcome();
  };

  function handleTest() {
    clearOutcome();
    Keyboard.dismiss();
    testTask.run(async ({ signal }) =>
      setTestResult(describeTestResult(await prices.testPriceAddress(address, assetId, { signal }))),
    );
  }

  const handleSave = () =>
    saveTask.run(async () => {
      await prices.savePriceAddress(address);
      Keyboard.dismiss();
      showSnackbar({ message: 'Price address saved' });
    });

  async function handleRemove() {
    await prices.removePriceAddress();
    createChangeHandler(setAddress)('');
    showSnackbar({ message: 'Price address removed' });
  }

  const footer = (
    <>
      {testResult && <Banner tone="success" message={testResult} />}
      {!FIELD_ERROR_CODES.includes(error?.code) && <ErrorBanner error={error} />}
      {testTask.isRunning ? (
        <ProgressPanel label="Testing…" progress={null} onCancel={testTask.cancel} />
      ) : (
        <ButtonRow>
          <Button label="Test" variant="secondary" onPress={handleTest} />
          <Button
            label={isSaved ? 'Saved' : 'Save'}
            isBusy={saveTask.isRunning}
            disabled={isSaved}
            onPress={handleSave}
          />
        </ButtonRow>
      )}
    </>
  );

  return (
    <Screen
      title="Price address"
      actions={
        savedAddress ? (
          <IconButton icon="trash-outline" label="Remove address" onPress={() => setIsRemoving(true)} />
        ) : null
      }
      footer={footer}
    >
      <ScrollContent>
        <TextField
          label="Address"
          value={address}
          placeholder="https://example.com/{asset}.csv?from={from}&to={to}"
          hint="An HTTPS address that replies with a CSV file of dates and prices."
          error={error?.code === 'PRICE_ADDRESS_INVALID' ? getUserMessage(error) : undefined}
          multiline
          numberOfLines={3}
          textAlignVertical="top"
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          onChangeText={createChangeHandler(setAddress)}
        />
        <AssetIdField
          label="Asset ID to test with"
          value={assetId}
          error={error}
          onChangeText={createChangeHandler(setAssetId)}
          onSubmitEditing={handleTest}
        />
        <PriceAddressHelp />
      </ScrollContent>
      {isRemoving && (
        <ConfirmDialog
          title="Remove the price address?"
          message="Online prices stop until you add one again. Your datasets stay."
          confirmLabel="Remove"
          isDestructive
          onConfirm={handleRemove}
          onClose={() => setIsRemoving(false)}
        />
      )}
      <DiscardGuard hasChanges={hasChanges} message="The price address has not been saved." />
    </Screen>
  );
};

export default PriceAddressForm;
