import { getUserMessage } from '../utils/messages';
import Button from './Button';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

/** Shows the loading or error state of a `useQuery` result, or else `children(data)`. */
const QueryView = ({ query, loadingMessage, errorTitle = 'This could not be loaded', children }) => {
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={errorTitle}
        message={getUserMessage(query.error)}
      >
        <Button label="Try again" onPress={query.reload} />
      </EmptyState>
    );
  }
  return query.data === undefined ? <LoadingState message={loadingMessage} /> : children(query.data);
};

export default QueryView;
