import type {Page} from '@playwright/test';

type UrlPattern = string | RegExp;

// `context.setOffline` would also fail the favicon requests that follow the load event.
export async function disconnectRequests(
  page: Page,
  urlPattern: UrlPattern,
): Promise<void> {
  await page.route(urlPattern, route => route.abort('internetdisconnected'));
}

export async function hangRequests(
  page: Page,
  urlPattern: UrlPattern,
): Promise<void> {
  await page.route(urlPattern, () => {});
}

export async function failRequests(
  page: Page,
  urlPattern: UrlPattern,
  status: number,
): Promise<void> {
  await page.route(urlPattern, route => route.fulfill({status}));
}

/** Returns a list that grows with each request. */
export function recordRequestUrls(page: Page): string[] {
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));
  return requestUrls;
}
