import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { lazy } from 'react';
import { Platform } from 'react-native';

// import() keeps Mapbox out of the browser's bundle and Leaflet out of the phone's.
const rootModule = Platform.OS === 'web' ? import('./BrowserRoot') : import('./PhoneRoot');

void preventAutoHideAsync();
registerRootComponent(lazy(() => rootModule));
