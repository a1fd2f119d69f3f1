import {useState} from 'react';

import {useTranslation} from 'react-i18next';

import {MAX_MESSAGE_LENGTH} from '@sotto/lib/text';

import {
  type ContentKind,
  type ContentOption,
  getContentOptions,
} from './stickerContent';
import type {StickerSource} from './stickerSource';

interface ContentSelection {
  options: ContentOption[];
  content: ContentOption;
  /** Selecting 'custom' starts editing. */
  selectKind: (kind: ContentKind) => void;
  customText: string;
  setCustomText: (text: string) => void;
  isEditing: boolean;
  stopEditing: () => void;
}

/** Tracks which text is on the sticker. A new `source` selects its default and keeps the custom text. */
export function useContentSelection(
  source: StickerSource,
  headline: string | null,
): ContentSelection {
  const {t} = useTranslation();
  const [selection, setSelection] = useState<{
    source: StickerSource;
    kind: ContentKind;
  } | null>(null);
  const [customText, setCustomText] = useState('');
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  const selectedKind = selection?.source === source ? selection.kind : null;
  const isEditing = isEditorOpen && selectedKind === 'custom';
  const visibleCustomText = Array.from(customText.trim())
    .slice(0, MAX_MESSAGE_LENGTH)
    .join('');
  const sourceOptions = getContentOptions(
    source,
    headline ?? t('share.defaultHeadline'),
  );
  const options: ContentOption[] = [
    ...sourceOptions,
    {
      kind: 'custom',
      text: visibleCustomText || t('studio.editor.placeholder'),
      replyText: null,
    },
  ];

  return {
    options,
    content:
      options.find(option => option.kind === selectedKind) ?? sourceOptions[0],
    selectKind(kind) {
      setSelection({source, kind});
      setIsEditorOpen(kind === 'custom');
    },
    customText,
    setCustomText,
    isEditing,
    stopEditing() {
      setIsEditorOpen(false);
      if (visibleCustomText === '') {
        setSelection(null);
      }
    },
  };
}
