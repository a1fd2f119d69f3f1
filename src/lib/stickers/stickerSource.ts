/** What the studio was opened with. */
export type StickerSource =
  | {kind: 'message'; text: string; replyText: string | null}
  | {kind: 'prompt'; text: string}
  | {kind: 'link'};
