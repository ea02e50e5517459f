import { bootstrapApplication } from '@angular/platform-browser';
import { App } from './app';
import { appConfig } from './app.config';

// Outside the bundle's top level: a stack trace taken there, as developer tools take one for each
// request, makes V8 parse the whole bundle again.
queueMicrotask(() => void bootstrapApplication(App, appConfig).catch(reportError));
