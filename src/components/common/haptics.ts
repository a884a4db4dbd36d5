import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

/** A choice has changed. */
export const tick = () => void selectionAsync();

/** Something has happened, such as the shutter. */
export const thump = () => void impactAsync(ImpactFeedbackStyle.Medium);
