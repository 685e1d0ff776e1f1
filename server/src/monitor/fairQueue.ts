/** Items wait in a line for each owner, and the lines take turns, so that one owner's flood holds up no other. */
export class FairQueue<Item> {
  size = 0;
  private readonly lines = new Map<string, Item[]>();

  add(owner: string, item: Item): void {
    const line = this.lines.get(owner);
    if (line) line.push(item);
    else this.lines.set(owner, [item]);
    this.size += 1;
  }

  take(): Item | undefined {
    for (const [owner, line] of this.lines) {
      const item = line.shift();
      if (line.length === 0 || this.lines.size > 1) {
        this.lines.delete(owner);
        if (line.length > 0) this.lines.set(owner, line);
      }
      this.size -= 1;
      return item;
    }
    return undefined;
  }
}
