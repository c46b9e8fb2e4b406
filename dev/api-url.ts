export const DEV_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';
