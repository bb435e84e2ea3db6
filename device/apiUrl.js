/** Validates the release build's server address, and removes a trailing slash. */
export function parseApiUrl(value) {
  if (!value?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is ${value}`);
  }
  return value.replace(/\/$/, '');
}
