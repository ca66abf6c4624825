import { memo, useId, type ReactNode } from 'react';
import { duplicating, useDispatch, useDraft } from '../../contexts/draft';
import { useWatch } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { SwitchRow } from '../../controls/SwitchRow';
import { Body, Fill, Line, Stack } from '../../Elements';
import type { Pull } from '../../model/gridView';
import { LIMITS } from '../../model/limits';
import { keyName } from '../../theory/keys';
import { KeyChooser } from '../fields/KeyChooser';
import { Setting } from '../fields/Setting';
import { TextSetting } from '../fields/TextSetting';
import { useBoard, type LiveWidget } from './context';
import { RemoveButton } from './RemoveButton';
import { STEPS } from './steps';

const Nudges = memo(({ id, handle }: Pick<Pull, 'id' | 'handle'>) => {
  const { nudge } = useBoard();
  return (
    <Line>
      <Fill>
        <Body $bold>{handle === 'move' ? 'Place' : 'Size'}</Body>
      </Fill>
      {STEPS.map(({ x, y, key, icon, [handle]: label }) => (
        <Button
          key={key}
          label={label}
          icon={icon}
          iconOnly
          onPress={() => nudge({ id, handle, x, y })}
        />
      ))}
    </Line>
  );
});

interface Props {
  live: LiveWidget;
  /** Shown after the widget's own fields. */
  commands: ReactNode;
}

/** A widget's own fields, and those that every widget has. */
export function CardSettings({ live, commands }: Props) {
  const { widget, kind, config, act } = live;
  const scene = useWatch(live.scene);
  const { id, followGlobal, caption = '' } = widget;
  const { openPanel } = useBoard();
  const { content, refused } = useDraft();
  const dispatch = useDispatch();
  const run = useId();
  function duplicate() {
    openPanel(id);
    dispatch(duplicating(id));
  }
  return (
    <Stack $gap={16}>
      {refused && <Callout tone="danger" text={refused.reason} />}
      {kind.fields(config, scene).map(field => (
        <Setting
          key={field.kind + field.label}
          field={field}
          widgetId={id}
          onAction={act}
        />
      ))}
      {commands}
      {kind.keyed && (
        <SwitchRow
          label="Follow the dashboard's key"
          hint={`The dashboard is in ${keyName(content.key)}.`}
          on={followGlobal}
          onChange={follows => dispatch({ type: 'follow', id, follows })}
        />
      )}
      {kind.keyed && !followGlobal && (
        <KeyChooser
          value={scene.key}
          onChange={key => act({ type: 'setKey', key })}
        />
      )}
      <TextSetting
        label="Caption"
        format="line"
        prose
        placeholder="A line under the widget"
        limit={LIMITS.caption}
        value={caption}
        widgetId={id}
        onChange={text => dispatch({ type: 'caption', id, caption: text, run })}
      />
      <Nudges id={id} handle="move" />
      <Nudges id={id} handle="resize" />
      <Line $wrap>
        <Button
          grow
          label="Duplicate"
          icon="content-duplicate"
          onPress={duplicate}
        />
        <RemoveButton grow id={id} />
      </Line>
    </Stack>
  );
}
