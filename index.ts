// The entry point of the website and of both phone apps.
import { registerRootComponent } from 'expo';
import { Root } from './app/root';
import { startSession } from './lib/session/lifecycle';
import { watchForUpdates } from './lib/website/updates';

void startSession();
watchForUpdates();
registerRootComponent(Root);
