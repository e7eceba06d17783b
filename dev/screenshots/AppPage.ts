import type { Browser, Locator, Page } from "playwright-core";

export interface PhoneOptions {
  /** Names from dev/scenarios.ts. */
  scenarios?: string[];
  colorScheme?: "light" | "dark";
  /** In dp. */
  width?: number;
  height?: number;
}

const LOAD_TIMEOUT_MS = 180_000;
const ACTION_TIMEOUT_MS = 30_000;

/** The app in Chromium at phone size, driven by what a user sees. */
export class AppPage {
  readonly pageErrors: Error[] = [];

  private constructor(readonly page: Page) {
    page.on("pageerror", (error) => this.pageErrors.push(error));
  }

  static async open(browser: Browser, baseUrl: string, options: PhoneOptions = {}): Promise<AppPage> {
    const { scenarios = [], colorScheme = "light", width = 390, height = 844 } = options;
    const context = await browser.newContext({
      viewport: { width, height },
      deviceScaleFactor: 2,
      colorScheme,
      permissions: ["clipboard-read", "clipboard-write"],
    });
    const app = new AppPage(await context.newPage());
    app.page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // Fast Refresh from a development server would reset the app in the middle of a scene.
    await app.page.routeWebSocket(/./, () => undefined);
    await app.page.goto(`${baseUrl}/?scenario=${scenarios.join(",")}`, { timeout: LOAD_TIMEOUT_MS });
    await app.page.getByRole("heading").first().waitFor({ timeout: LOAD_TIMEOUT_MS });
    return app;
  }

  /** The last match is the topmost: dialogs and sheets come after the screen. */
  findText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.findText(text).waitFor();
  }

  async tapText(text: string | RegExp): Promise<void> {
    await this.findText(text).click();
  }

  /** Holds until a selection starts. */
  async longPressText(text: string | RegExp): Promise<void> {
    await this.findText(text).hover();
    await this.page.mouse.down();
    await this.waitForText(/^\d+ selected$/);
    await this.page.mouse.up();
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole("button", { name, exact: true }).filter({ visible: true }).last().click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole("tab", { name }).click();
  }

  /** Selects watches in My Watches, in the given order. */
  async selectWatches(...[firstName, ...otherNames]: [string, ...string[]]): Promise<void> {
    await this.longPressText(firstName);
    for (const name of otherNames) await this.tapText(name);
  }

  async startTool(label: string): Promise<void> {
    await this.tapButton("Tools");
    await this.page.getByRole("dialog", { name: "Tools" }).getByRole("button", { name: label, exact: true }).click();
  }

  async close(): Promise<void> {
    await this.page.context().close();
  }
}
