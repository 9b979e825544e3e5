export const layoutTrack = async () => null;
export const sessionEntries = async () => [];
export const sessionExists = async () => false;
