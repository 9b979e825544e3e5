// A closed page cannot be woken.
export const registerBackgroundTask = async () => {};
