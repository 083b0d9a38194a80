import { registerRootComponent } from 'expo';

import App from './App';
import { commonAdapters } from './device/commonAdapters';
import { phoneAdapters } from './device/phoneAdapters';

const adapters = { ...commonAdapters, ...phoneAdapters };

registerRootComponent(() => <App adapters={adapters} />);
