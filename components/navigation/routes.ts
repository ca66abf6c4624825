import type { ComponentType } from 'react';

export interface ScreenProps<Params> {
  route: { params: Params };
}

/** An area's screens, from the names and parameters that it declares. */
export type Routes<ParamList> = {
  [Name in keyof ParamList]: {
    /** Its address on the web and in deep links. Parameters arrive as text. */
    path: string;
    title: string;
    screen: ComponentType<ScreenProps<ParamList[Name]>>;
  };
};
