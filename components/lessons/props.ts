import type { Size } from '../../drawing/types';
import type { Action, Scene } from '../../widgets/kind';

export interface BodyProps<Config = object> extends Size {
  /** As read by the widget's own schema. */
  config: Config;
  scene: Scene;
  editable: boolean;
  onAction: (action: Action) => void;
  /** Told the height at which all of it would show without scrolling. */
  onHeight?: (height: number) => void;
}

export interface InputProps {
  label: string;
  value: string;
  placeholder?: string;
  onChange: (text: string) => void;
}
