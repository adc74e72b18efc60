// The system may start the app only to run one of these tasks, so they are defined before anything is drawn.
import '@/services/location/backgroundTask';
import '@/services/push/backgroundTask';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { startUp } from '@/app/startUp';

startUp();
registerRootComponent(App);
