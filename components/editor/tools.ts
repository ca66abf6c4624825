import type { ComponentType } from 'react';
import type { IconName } from '../../controls/Icon';
import type { Content } from '../../model/content';
import type { Feature } from '../../model/plans';
import type { Shortcut } from '../../services/parts';
import { useOpenHistory } from '../history/useOpenHistory';
import { useSaveVersion } from '../history/useSaveVersion';

export interface ToolSheetProps {
  id: string;
  content: Content;
  onClose: () => void;
}

/** Something done to the whole dashboard, once its edits are saved. */
export interface Tool {
  label: string;
  icon: IconName;
  /** How a wide toolbar shows it. Without this it is only in the More menu. */
  bar?: 'labelled' | 'icon';
  /** Plans opens first for whoever lacks it. */
  feature?: Feature;
  needsConnection?: boolean;
  shortcut?: Shortcut;
  /** A sheet to open, made with `lazy` outside the list. */
  Sheet?: ComponentType<ToolSheetProps>;
  /** Or something to do, such as opening a screen. */
  run?: () => void;
}

/** In the order of the toolbar and of the More menu. */
export const useToolList = (id: string): Tool[] => [
  { label: 'History', icon: 'history', bar: 'icon', run: useOpenHistory(id) },
  {
    label: 'Save version',
    icon: 'content-save',
    bar: 'icon',
    feature: 'history',
    shortcut: 'save',
    run: useSaveVersion(id),
  },
];
