import { createContext, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const OverlayContext = createContext(null);

/**
 * Draws every open `Overlay` above the app. Native modals are avoided because iOS cannot present
 * a dialog, the file picker or the share sheet while another modal is still closing.
 */
const OverlayHost = ({ children }) => {
  const [elementsById, setElementsById] = useState(new Map());

  const setOverlay = useCallback((id, element) => {
    setElementsById((current) => {
      const next = new Map(current);
      if (element) next.set(id, element);
      else next.delete(id);
      return next;
    });
  }, []);

  // `aria-hidden` decides whether a view is flattened. Without `collapsable={false}`, each change
  // would move the whole app to another native parent, which resets focus and touches.
  return (
    <OverlayContext value={setOverlay}>
      <View collapsable={false} style={styles.app} aria-hidden={elementsById.size > 0}>
        {children}
      </View>
      {[...elementsById].map(([id, element], index) => (
        <View
          key={id}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          aria-hidden={index < elementsById.size - 1}
        >
          {element}
        </View>
      ))}
    </OverlayContext>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1 },
});

export default OverlayHost;
