export const TAB_NAMES = ['Inbox', 'Prompts', 'Studio'] as const;

export type ViewerTabName = (typeof TAB_NAMES)[number];

export const TAB_PATHS: Record<ViewerTabName, string> = {
  Inbox: '/pair',
  Prompts: '/pair/prompts',
  Studio: '/pair/studio',
};

export function getTabName(path: string): ViewerTabName {
  return TAB_NAMES.find(name => TAB_PATHS[name] === path) ?? 'Inbox';
}

export function buildInboxUrl(parameters: {
  list: string;
  messageId?: string;
}): string {
  return `${TAB_PATHS.Inbox}?${new URLSearchParams(parameters)}`;
}

/** A message is passed by id, so that its text never enters the browser's history. */
export function buildStudioUrl(
  source: {messageId: string} | {prompt: string},
): string {
  return `${TAB_PATHS.Studio}?${new URLSearchParams(source)}`;
}
