import {
  type BrowserContext,
  type BrowserContextOptions,
  type ConsoleMessage,
  expect,
  type Page,
  test,
} from '@playwright/test';

// Chromium itself logs each refused or offline request, even when the page handles it.
const HANDLED_REQUEST_PATTERN =
  /responded with a status of 4\d\d|net::ERR_INTERNET_DISCONNECTED/;
const STATIC_FILE_PATTERN = /\/(assets|static)\//;

interface ConsoleGuardFixtures {
  /** Matches the output that a test causes on purpose, such as Chromium's log of a mocked 500. */
  expectedConsolePattern: RegExp | null;
  consoleProblems: string[];
  /** Opens a page in a new browser context, with its own cookies and storage. */
  openBrowser: (options?: BrowserContextOptions) => Promise<Page>;
}

function isProblem(message: ConsoleMessage): boolean {
  const isHandledRequest =
    HANDLED_REQUEST_PATTERN.test(message.text()) &&
    !STATIC_FILE_PATTERN.test(message.location().url);
  return ['error', 'warning'].includes(message.type()) && !isHandledRequest;
}

function collectProblems(context: BrowserContext, problems: string[]): void {
  context.on('weberror', webError =>
    problems.push(String(webError.error().stack)),
  );
  context.on('console', message => {
    if (isProblem(message)) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
}

/** Fails a test in which any page logs an error or a warning, or throws. */
export const testWithConsoleGuard = test.extend<ConsoleGuardFixtures>({
  expectedConsolePattern: [null, {option: true}],

  async consoleProblems({expectedConsolePattern}, provide) {
    const problems: string[] = [];
    await provide(problems);
    expect(
      problems.filter(problem => !expectedConsolePattern?.test(problem)),
      'console errors and warnings',
    ).toEqual([]);
  },

  async context({context, consoleProblems}, provide) {
    collectProblems(context, consoleProblems);
    await provide(context);
  },

  async openBrowser({browser, consoleProblems}, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectProblems(context, consoleProblems);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
