export interface ConsentBrowser {
  /** Shows a bank's page over the app, until it opens `returnUrl` or the user closes it. */
  open: (url: string, returnUrl: string) => Promise<unknown>;
}
