/** Counts what the runs did, so that a report shows what was exercised. */
export class Statistics {
  constructor() {
    this.counts = new Map();
  }

  addCount(name) {
    this.counts.set(name, (this.counts.get(name) ?? 0) + 1);
  }

  countFault(name) {
    this.addCount(`fault: ${name}`);
  }

  formatTable() {
    return [...this.counts.keys()]
      .sort()
      .map(name => `${String(this.counts.get(name)).padStart(8)}  ${name}`)
      .join('\n');
  }
}
