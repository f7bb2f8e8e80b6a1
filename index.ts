import { registerRootComponent } from 'expo';

import App from './App';
import { markLanguage } from './utils/markLanguage';

markLanguage();
registerRootComponent(App);
