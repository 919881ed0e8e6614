import { AccessibilityInfo } from 'react-native';
import { App } from '../../mobile/src/App';
import { createFakePushGateway } from '../fakePush';
import { renderPreview } from '../preview/renderPreview';
import { createPreviewPlatform } from '../standIns';
import { emulateFontScale } from './emulateFontScale';
import { emulateKeyboard } from './emulateKeyboard';

const pushGateway = createFakePushGateway();
// In the browser's console: fakePush.sendMessage({ title: 'Hello', body: 'From the console' })
Object.assign(globalThis, { fakePush: pushGateway });

// react-native-web lacks this function, which moves a screen reader's focus.
AccessibilityInfo.sendAccessibilityEvent = () => undefined;

const query = new URLSearchParams(location.search);
if (query.has('fontScale')) {
  emulateFontScale(Number(query.get('fontScale')));
}
if (query.has('keyboardHeight')) {
  emulateKeyboard(Number(query.get('keyboardHeight')));
}

renderPreview(serverUrl => <App platform={{ ...createPreviewPlatform(serverUrl), pushGateway }} />);
