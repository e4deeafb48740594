import deployment from './deployment.json';

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]+/;

/** Returns the address of the release build's server, without a trailing slash. */
export function getApiBaseUrl(apiBaseUrl: string = deployment.apiBaseUrl): string {
  if (!HTTPS_URL_PATTERN.test(apiBaseUrl)) {
    throw new Error(`apiBaseUrl in deployment.json must be an HTTPS URL, but is "${apiBaseUrl}".`);
  }
  return apiBaseUrl.replace(/\/+$/, '');
}
