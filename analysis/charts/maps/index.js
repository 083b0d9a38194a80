import { noteChart } from './note';
import { routeChart } from './route';
import { weatherChart } from './weather';

// Every map model has `bounds`, the world coordinates of its `points`, the `readout` of the whole map
// and `getPoint(index)`, which gives at least `{ title, readout, coordinate, rowIndex }`.
export const MAP_DEFINITIONS = [weatherChart, routeChart, noteChart];
