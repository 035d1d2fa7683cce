// The web app talks to the server that it came from.

export const DEFAULT_SERVER: string = process.env.EXPO_PUBLIC_API_URL ?? location.origin;

export const CAN_CHANGE_SERVER: boolean = false;
