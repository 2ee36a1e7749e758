/** Validates the API_URL build setting. A release build accepts only https. */
export function parseApiUrl(value: string | undefined, isDebugBuild: boolean): string {
  const pattern = isDebugBuild ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  if (value === undefined || !pattern.test(value)) {
    throw new Error(`API_URL is ${JSON.stringify(value)}, expected an https URL`);
  }
  // An explicit default port fails the WebSocket origin check on iOS.
  return value.replace(/^(https:\/\/[^/]+):443(?=\/|$)/, '$1').replace(/\/+$/, '');
}
