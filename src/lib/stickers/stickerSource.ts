/** The content that the studio opens with. */
export type StickerSource =
  | {kind: 'message'; text: string; replyText: string | null}
  | {kind: 'prompt'; text: string}
  | {kind: 'link'};
