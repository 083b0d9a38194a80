import { getUserMessage } from '../utils/messages';
import Banner from './Banner';

/** Shows the user's message for `error`, or nothing when there is none. */
const ErrorBanner = ({ error, onRetry }) =>
  error ? (
    <Banner tone="error" message={getUserMessage(error)} actionLabel="Retry" onAction={onRetry} />
  ) : null;

export default ErrorBanner;
