import { Dimensions } from 'react-native';

let fontScale = 1;
// Added before any screen's own listener, so each of them sees it.
Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

/** A browser has no text size setting. From the window's next resize, layouts take this for the phone's. */
export const setFontScale = (scale: number) => void (fontScale = scale);
