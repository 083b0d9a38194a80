import { StyleSheet } from 'react-native';

import AppText from '../AppText';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';

/** The submit button of a form that runs `task`. It says why it is disabled, as the field can be out of view. */
const FormFooter = ({ isValid, task, ...buttonProps }) => (
  <>
    <ErrorBanner error={task.error} />
    {!isValid && (
      <AppText variant="caption" color="errorText" style={styles.hint}>
        Correct the marked fields first.
      </AppText>
    )}
    <Button disabled={!isValid} isBusy={task.isRunning} {...buttonProps} />
  </>
);

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});

export default FormFooter;
