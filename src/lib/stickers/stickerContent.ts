import type {StickerSource} from './stickerSource';

export interface StickerContent {
  text: string;
  replyText: string | null;
}

export type ContentKind = 'messageWithReply' | StickerSource['kind'] | 'custom';

export interface ContentOption extends StickerContent {
  kind: ContentKind;
}

/** Lists the texts that `source` offers. The first is the default. */
export function getContentOptions(
  source: StickerSource,
  headline: string,
): [ContentOption, ...ContentOption[]] {
  const linkOption: ContentOption = {
    kind: 'link',
    text: headline,
    replyText: null,
  };
  if (source.kind === 'link') {
    return [linkOption];
  }
  const sourceOption: ContentOption = {...source, replyText: null};
  if (source.kind === 'message' && source.replyText !== null) {
    return [{...source, kind: 'messageWithReply'}, sourceOption, linkOption];
  }
  return [sourceOption, linkOption];
}

export function joinContent({text, replyText}: StickerContent): string {
  return replyText === null ? text : `${text} ${replyText}`;
}
