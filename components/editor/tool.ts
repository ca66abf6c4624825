import type { ComponentType } from 'react';
import type { IconName } from '../../controls/Icon';
import type { Content } from '../../model/content';
import type { Feature } from '../../model/plans';
import type { Shortcut } from '../../services/parts';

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
  /** It is also offered on a dashboard that is read-only. */
  whenLocked?: boolean;
  shortcut?: Shortcut;
  /** A sheet to open, made with `lazy` outside the list. */
  Sheet?: ComponentType<ToolSheetProps>;
  /** Or something to do, such as opening a screen. */
  run?: () => void;
}
