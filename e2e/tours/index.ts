import { visitFailures } from './failures';
import { visitFirstLaunch } from './firstLaunch';
import { visitForms } from './forms';
import { visitImports } from './imports';
import { visitLongText } from './longText';
import { visitSettings } from './settings';
import { visitVehicles } from './vehicles';

/**
 * Together the tours reach every screen and state. Each takes `(page, checkState)` and awaits
 * `checkState(name)` in each state. The screenshots and the accessibility check share them.
 */
export const TOURS = {
  'first-launch': visitFirstLaunch,
  vehicles: visitVehicles,
  forms: visitForms,
  settings: visitSettings,
  imports: visitImports,
  failures: visitFailures,
  'long-text': visitLongText,
};

/** Longer than the app's longest animation. */
export const ANIMATION_TIMEOUT_MS = 500;
