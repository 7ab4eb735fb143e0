import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

// A device without haptics refuses, which is no concern of the user's.
const ignore = (): void => {};

export function feelTick(): void {
  selectionAsync().catch(ignore);
}

export function feelSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}
