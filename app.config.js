const { version } = require('./package.json');

const APPLICATION_ID = 'app.plotsheet';
// The stores refuse a build whose number they have seen.
const BUILD_NUMBER = 1;
const androidMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

/** `assetDirectory` is the path of assets/ from the project that uses the config. */
function createConfig(assetDirectory) {
  return {
    name: 'Plotsheet',
    slug: 'plotsheet',
    scheme: 'plotsheet',
    version,
    platforms: ['ios', 'android'],
    // The full-screen chart lifts this lock while it is open.
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: '#7C3AED',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      requireFullScreen: true,
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon-foreground.png`,
        backgroundImage: `${assetDirectory}/adaptive-icon-background.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon-foreground.png`,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: '#F9FAFB',
          dark: { backgroundColor: '#111827' },
        },
      ],
      // The interface is in English, and the grid and the charts position by physical left and right.
      ['expo-localization', { supportsRTL: false }],
      ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapsApiKey }],
    ],
    extra: { hasAndroidMapsApiKey: Boolean(androidMapsApiKey) },
  };
}

module.exports = () => createConfig('./assets');
module.exports.createConfig = createConfig;
