import { registerRootComponent } from 'expo';

import App from './App';
import { markLanguage } from './utils/screen/markLanguage';

markLanguage();
registerRootComponent(App);
