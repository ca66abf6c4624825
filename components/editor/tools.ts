import type { NavigationProp } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { IconName } from '../../controls/Icon';
import type { Content } from '../../model/content';
import type { Feature } from '../../model/plans';
import type { Services } from '../../services';
import type { Shortcut } from '../../services/parts';

export interface ToolSheetProps {
  id: string;
  content: Content;
  onClose: () => void;
}

interface Surroundings {
  id: string;
  services: Services;
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;
}

/** Something done to the whole dashboard, once its edits are saved. */
export interface Tool {
  label: string;
  icon: IconName;
  /** Where a wide toolbar shows it. Without this it is only in the More menu. */
  bar?: 'labelled' | 'icon';
  feature?: Feature;
  needsConnection?: boolean;
  shortcut?: Shortcut;
  /** A lazy sheet to open. */
  Sheet?: ComponentType<ToolSheetProps>;
  /** Or something to do, such as opening a screen. A failure is reported. */
  run?: (surroundings: Surroundings) => void | Promise<void>;
}

/** In the order of the toolbar and of the More menu. */
export const TOOLS: Tool[] = [];
