// Where a phone finds its server until the user names another.

export const DEFAULT_SERVER: string = process.env.EXPO_PUBLIC_API_URL ?? '';

export const CAN_CHANGE_SERVER: boolean = true;
