import { TextInput } from 'react-native';
import { mountApp } from '@/components/app/mount-app';
import { createBrowserServices } from './browser-services';
import { enableCameraRecording } from './camera-recording';
import { mountDevPanel } from './dev-panel';
import { enableFontScale } from './font-scale';
import { fixMediaQuirks } from './media-quirks';
import { enableScopedThemes } from './scoped-themes';

// Sheet inputs call this, and react-native-web has it only under its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// Browser tests start a server per test and store its address before the app loads.
const apiUrl = sessionStorage.getItem('api-url') ?? process.env.EXPO_PUBLIC_API_URL ?? '';

enableCameraRecording();
fixMediaQuirks();
mountDevPanel(apiUrl);
enableFontScale();
mountApp(createBrowserServices(apiUrl));
// The development server adds global.css to the page only when `mountApp` is first used.
enableScopedThemes();
