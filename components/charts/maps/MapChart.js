import InteractiveMap from './InteractiveMap';
import MapExport from './MapExport';
import MapThumbnail from './MapThumbnail';

/** Draws any of the three map types. Thumbnails and exports use the grid: Android cannot capture tiles. */
const MapChart = ({ model, mode, width, height, pageIndex, onShowRows }) => {
  if (mode === 'thumbnail') return <MapThumbnail model={model} width={width} height={height} />;
  if (mode === 'export') return <MapExport model={model} width={width} pageIndex={pageIndex} />;
  return (
    <InteractiveMap
      model={model}
      isFullScreen={mode === 'fullScreen'}
      width={width}
      height={height}
      onShowRows={onShowRows}
    />
  );
};

export default MapChart;
