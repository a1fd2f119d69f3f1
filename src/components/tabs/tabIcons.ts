import type {IconName} from '@sotto/components/common/Icon';

export const TAB_ICONS = {
  Inbox: 'inbox',
  Prompts: 'dice-5',
  Share: 'link-variant',
  Studio: 'sticker-emoji',
  Settings: 'cog',
} satisfies Record<string, IconName>;

export type TabName = keyof typeof TAB_ICONS;

export function isTabName(name: string): name is TabName {
  return name in TAB_ICONS;
}
