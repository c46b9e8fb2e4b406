/** Tokens and routes never travel in the clear, so a release has no way to use plain HTTP. */
export function requireHttpsApiUrl(url: string | undefined): string {
  if (!url?.startsWith('https://')) {
    throw new Error(
      'Build the app with EXPO_PUBLIC_API_URL set to the backend’s https:// address.',
    );
  }
  return url;
}
