import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';
import ProgressPanel from '../ProgressPanel';
import QueryView from '../QueryView';

/** A `QueryView` for a `useProgressQuery`, with the progress of a slow load. Cancel goes back. */
const ProgressQueryView = ({ query, label, ...viewProps }) => {
  const navigation = useNavigation();
  const showsProgress = query.progress !== null;
  const showsOnlyProgress = showsProgress && query.data === undefined;
  return (
    <>
      {!showsOnlyProgress && <QueryView query={query} loadingMessage={label} {...viewProps} />}
      {showsProgress && (
        <View style={[styles.panel, showsOnlyProgress && styles.centered]}>
          <ProgressPanel label={label} progress={query.progress} onCancel={() => navigation.goBack()} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  centered: { flex: 1, justifyContent: 'center' },
});

export default ProgressQueryView;
