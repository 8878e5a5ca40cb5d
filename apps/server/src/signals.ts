/** Settles on Ctrl-C or a service manager's stop. */
export function stopRequested(): Promise<void> {
  return new Promise((resolve) => {
    // npm passes on the signal that the terminal also sent, so the listeners stay for a second one.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
