import OpenDatabaseScreen from '../../screens/OpenDatabaseScreen';
import SaveDatabaseScreen from '../../screens/SaveDatabaseScreen';
import { OVERLAY_ROUTE_OPTIONS } from '../overlayRouteOptions';

export const BACKUP_ROUTES = [
  { name: 'SaveDatabase', component: SaveDatabaseScreen, options: OVERLAY_ROUTE_OPTIONS },
  // The id keeps an open screen from being reused for another file, such as a restore point.
  { name: 'OpenDatabase', component: OpenDatabaseScreen, getId: ({ params }) => params.file.uri },
];
