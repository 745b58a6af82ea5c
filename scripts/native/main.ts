// Checks the native projects as far as that is possible without the Android SDK and Xcode.

import { checkAndroid } from './checkAndroid';
import { checkIos } from './checkIos';
import { checkLinking } from './checkLinking';

checkLinking();
checkAndroid();
checkIos();
