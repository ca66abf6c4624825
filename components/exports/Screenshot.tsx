import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePrefs, useViewpoint } from '../../contexts/session';
import { Labelled } from '../../controls/Labelled';
import { Select } from '../../controls/Select';
import { SwitchRow } from '../../controls/SwitchRow';
import { SCREEN_WIDTHS } from '../../model/exports';
import type { ToolSheetProps } from '../editor/tool';
import { OneOf } from './OneOf';
import { Studio } from './Studio';
import { useNamedWidgets } from './useNamedWidgets';

const { min, usual, max } = SCREEN_WIDTHS;
const WHOLE = { value: '', label: 'The whole dashboard' };

export default function Screenshot({ id, content, onClose }: ToolSheetProps) {
  const [theme, setTheme] = useState(usePrefs().theme);
  const [widgetId, setWidgetId] = useState(WHOLE.value);
  const [screen] = useState(Math.round(useWindowDimensions().width));
  const [widened, setWidened] = useState(false);
  const width = widened ? usual : Math.min(Math.max(screen, min), max);
  const options = { ...useViewpoint(), theme, widgetId, width };
  const widgets = useNamedWidgets(content).map(widget => ({
    value: widget.id,
    label: widget.name,
  }));
  return (
    <Studio
      title="Screenshot"
      order={{ id, content, options: { kind: 'png', ...options } }}
      onClose={onClose}
    >
      <Labelled label="Picture of">
        <Select
          label="Picture of"
          options={[WHOLE, ...widgets]}
          value={widgetId}
          onChange={setWidgetId}
        />
      </Labelled>
      <OneOf
        label="Theme"
        labels={{ dark: 'Dark', light: 'Light' }}
        value={theme}
        onChange={setTheme}
      />
      {screen < usual && (
        <SwitchRow
          label="Wide layout"
          hint="As a desktop screen shows it"
          on={widened}
          onChange={setWidened}
        />
      )}
    </Studio>
  );
}
