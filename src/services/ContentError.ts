interface ContentLocation {
  /** The asset's file name, such as `questions.json`. */
  readonly assetName: string;
  /** A question id, topic id or account name; `(root)` for the asset as a whole. */
  readonly itemId: string;
  /** A dot path within the item, such as `correctLines.0.amount`; `(root)` for the item as a whole. */
  readonly fieldPath: string;
}

export class ContentError extends Error implements ContentLocation {
  readonly assetName: string;
  readonly itemId: string;
  readonly fieldPath: string;

  constructor({assetName, itemId, fieldPath}: ContentLocation, reason: string) {
    super(`${assetName}: item ${itemId}, field ${fieldPath}: ${reason}`);
    this.name = 'ContentError';
    this.assetName = assetName;
    this.itemId = itemId;
    this.fieldPath = fieldPath;
  }
}
