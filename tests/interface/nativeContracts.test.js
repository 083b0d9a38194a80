// Behaviour that React Native's native side depends on, and that a browser does not show.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import NameDialog from '../../components/NameDialog';
import OverlayHost from '../../components/OverlayHost';
import TextField from '../../components/TextField';
import { SnackbarContext } from '../../hooks/contexts';

const RenameDialog = () => (
  <SnackbarContext value={jest.fn()}>
    <OverlayHost>
      <NameDialog title="Rename" initialName="Sales" onSubmit={jest.fn()} onClose={jest.fn()} />
    </OverlayHost>
  </SnackbarContext>
);

test('a field in an overlay never commits its old text after a keystroke', () => {
  const handleCommit = jest.fn();
  render(
    <Profiler id="dialog" onRender={handleCommit}>
      <RenameDialog />
    </Profiler>,
  );
  const input = screen.getByLabelText('Name');
  const committedValues = new Set();
  handleCommit.mockImplementation(() => committedValues.add(input.props.value));

  fireEvent.changeText(input, 'Sales 2');

  expect([...committedValues]).toEqual(['Sales 2']);
});

test('a field returns to its value when its owner rejects a keystroke', () => {
  render(<TextField label="Name" value="Sales" onChangeText={jest.fn()} />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Sales 2');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sales');
});

test('the view that an overlay hides from screen readers is never flattened', () => {
  render(<RenameDialog />);

  const [appView] = screen.toJSON();

  expect(appView.props).toMatchObject({ 'aria-hidden': true, collapsable: false });
});

test('text that shrinks to fit has no fixed line height', () => {
  render(<AppText adjustsFontSizeToFit>1,234</AppText>);

  expect(screen.getByText('1,234')).toHaveStyle({ lineHeight: null });
});

test.each([
  ['a banner', <Banner key="banner" tone="error" message="Enter a name." />],
  ['a field', <TextField key="field" label="Name" value="" error="Enter a name." />],
])('the error of %s is announced', (_, element) => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  render(element);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});
