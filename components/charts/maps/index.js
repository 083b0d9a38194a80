import MapChart from './MapChart';
import { countNotePages } from './notePages';

export const MAP_RENDERERS = {
  weather: { Renderer: MapChart },
  route: { Renderer: MapChart },
  note: { Renderer: MapChart, countExportPages: countNotePages },
};
