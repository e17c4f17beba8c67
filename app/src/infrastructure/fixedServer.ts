/** The server that this build was made for. Without one, the sign-in screen asks for the address. */
export const FIXED_SERVER: string | undefined = process.env.EXPO_PUBLIC_API_URL || undefined;
