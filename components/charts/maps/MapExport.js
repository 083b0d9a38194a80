import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { canDrawBorders } from '../../../analysis/charts/maps/borders';
import { fitViewport } from '../../../analysis/charts/maps/viewport';
import { useSetting } from '../../../stores/settingsStore';
import { spacing } from '../../../theme/tokens';
import AppText from '../../AppText';
import ChartReadout from '../ChartReadout';
import GridDrawing from './GridDrawing';
import MapFrame from './MapFrame';
import MapLegend from './MapLegend';
import { BORDERS_CREDIT } from './MapToolbar';
import { paginateNotes } from './notePages';
import NoteRow from './NoteRow';
import ReadingList from './ReadingList';
import { useMapScene } from './useMapScene';

const HEIGHT_TO_WIDTH_RATIO = 0.8;

const Caption = ({ children }) => (
  <AppText variant="caption" color="secondaryText">
    {children}
  </AppText>
);

const StaticMap = ({ model, width }) => {
  const [showsBorders] = useSetting('showsMapBorders');
  const { bounds, type } = model;
  const viewport = useMemo(
    () => fitViewport(bounds, { width, height: Math.round(width * HEIGHT_TO_WIDTH_RATIO) }),
    [bounds, width],
  );
  const scene = useMapScene(model, viewport);
  return (
    <>
      {type === 'route' && <ChartReadout {...model.readout} />}
      <MapFrame>
        <GridDrawing model={model} scene={scene} viewport={viewport} />
      </MapFrame>
      <MapLegend model={model} />
      {type === 'weather' && <ReadingList model={model} />}
      {showsBorders && canDrawBorders(viewport) && <Caption>{BORDERS_CREDIT}</Caption>}
    </>
  );
};

/** One export page: the grid on the first, and a note map's list on that and the following ones. */
const MapExport = ({ model, width, pageIndex }) => {
  const notePages = model.type === 'note' ? paginateNotes(model) : [[]];
  return (
    <View style={styles.page}>
      {pageIndex === 0 && <StaticMap model={model} width={width} />}
      <View>
        {notePages?.[pageIndex].map((index) => (
          <NoteRow key={index} note={model.getPoint(index)} index={index} />
        ))}
        {!notePages && (
          <Caption>The notes are too long to list here. Export the dataset for their text.</Caption>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { gap: spacing.xs },
});

export default MapExport;
