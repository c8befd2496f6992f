/** Disjoint sets of numbers, with path splitting. */
export class UnionFind {
  private readonly parents = new Map<number, number>();

  find(member: number): number {
    let root = member;
    for (let up = this.parents.get(root); up !== undefined; up = this.parents.get(root)) {
      const higher = this.parents.get(up) ?? up;
      this.parents.set(root, higher);
      root = higher;
    }
    return root;
  }

  /** False where the two were in one set already. */
  union(a: number, b: number): boolean {
    const [rootA, rootB] = [this.find(a), this.find(b)];
    if (rootA !== rootB) this.parents.set(rootB, rootA);
    return rootA !== rootB;
  }
}
