export const setIconBadge = async (count: number) => navigator.setAppBadge?.(count);

// Expo's push service does not reach browsers.
export const clearDeliveredPushes = async () => {};
export const clearMessagePushes = async () => {};
export const onPushTapped = () => () => {};
export const showPushesWhen = () => () => {};
