// Closes what was started, newest first. One part's failure doesn't keep the others open.
import type { Logger } from 'pino';

interface Closable {
  close(): unknown;
}

export class Teardown {
  private readonly parts = new Set<Closable>();
  private running: Promise<void> | undefined;

  constructor(private readonly log: Logger) {}

  /** Adding a part again moves it to the front of the line. */
  add<Part extends Closable>(part: Part): Part {
    this.parts.delete(part);
    this.parts.add(part);
    return part;
  }

  run(): Promise<void> {
    return (this.running ??= this.closeAll());
  }

  private async closeAll(): Promise<void> {
    for (const part of [...this.parts].reverse()) {
      try {
        await part.close();
      } catch (error) {
        this.log.error({ err: error }, 'A part of the server did not close cleanly');
      }
    }
  }
}
