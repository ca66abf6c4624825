import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useState,
  type ComponentType,
  type PropsWithChildren,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useDispatch, useDraft } from '../../contexts/draft';
import { useServices } from '../../contexts/services';
import { useStable } from '../../controls/useStable';
import { OFFLINE } from '../../model/Refusal';
import type { Shortcut } from '../../services/parts';
import type { Editing } from '../../services/shelf/types';
import { useGate } from '../plans/useGate';
import type { Tool, ToolSheetProps } from './tool';
import { useToolList } from './tools';

const OpenToolContext = createContext<
  [Tool | undefined, (tool: Tool | undefined) => void]
>([undefined, () => {}]);

/** Outlives the Editor, which starts afresh when a guest signs in on the way to a paid tool. */
export function OpenToolProvider({ children }: PropsWithChildren) {
  return <OpenToolContext value={useState<Tool>()}>{children}</OpenToolContext>;
}

interface SheetProps extends Omit<ToolSheetProps, 'content'> {
  Sheet: ComponentType<ToolSheetProps>;
}

function ToolSheet({ Sheet, id, onClose }: SheetProps) {
  const { notices } = useServices();
  function fail(error: unknown) {
    notices.report(error);
    onClose();
  }
  return (
    <ErrorBoundary fallback={null} onError={fail}>
      <Sheet id={id} content={useDraft().content} onClose={onClose} />
    </ErrorBoundary>
  );
}

/** Starts tools and answers the keyboard's shortcuts. `sheet` is the open tool's. */
export function useTools(id: string, editing: Editing) {
  const { notices, online, onShortcut } = useServices();
  const tools = useToolList(id);
  const dispatch = useDispatch();
  const gate = useGate();
  const [opened, setOpened] = use(OpenToolContext);

  async function begin(tool: Tool) {
    if (tool.needsConnection && !online.get()) {
      return notices.post({ text: OFFLINE });
    }
    await editing.flush();
    setOpened(tool);
    tool.run?.();
  }
  const start = (tool: Tool) =>
    tool.feature ? gate(tool.feature, () => begin(tool)) : begin(tool);

  const answer = useStable((name: Shortcut) =>
    name === 'undo' || name === 'redo'
      ? dispatch({ type: name })
      : tools.filter(tool => tool.shortcut === name).forEach(start),
  );
  useFocusEffect(useCallback(() => onShortcut?.(answer), [onShortcut, answer]));

  const sheet = opened?.Sheet && (
    <ToolSheet
      Sheet={opened.Sheet}
      id={id}
      onClose={() => setOpened(undefined)}
    />
  );
  return { tools, start, sheet };
}
