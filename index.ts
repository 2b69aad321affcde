// The entry point of the website and of both phone apps.
import { registerRootComponent } from 'expo';
import { Root } from './app/root';
import { prepareForBackground } from './lib/calling/background';
import { startMessaging } from './lib/messages/start';
import { startSession } from './lib/session/lifecycle';
import { watchForUpdates } from './lib/website/updates';

prepareForBackground();
startMessaging();
void startSession();
watchForUpdates();
registerRootComponent(Root);
