/** Options for a route that draws only a sheet or a dialog over the previous screen. */
export const OVERLAY_ROUTE_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  cardOverlayEnabled: false,
  gestureEnabled: false,
};
