import {
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useReducer,
  useState,
} from 'react';
import type { LayoutChangeEvent } from 'react-native';
import styled from 'styled-components/native';
import { usePicked } from '../../contexts/services';
import { Callout } from '../../controls/Callout';
import { useWindow } from '../../controls/useWindow';
import type { Size } from '../../drawing/types';
import { Detail } from '../../Elements';
import { derived } from '../../services/watchable';
import type { WidgetType } from '../../widgets';
import type { Frame } from '../../widgets/kind';
import { nativeBodies } from '../lessons/nativeBodies';
import { CardHeader, HEADER_HEIGHT } from './CardHeader';
import { useBoard, type LiveWidget } from './context';
import { BORDER, DrawingWindow, overflows } from './DrawingWindow';
import { ReadyNotes } from './ReadyNotes';

const CAPTION_LINE = 19;
const UNDER_CAPTION = 8;
/** Where a card cannot grow, its caption has a line for each time that this goes into its height. */
const HEIGHT_PER_LINE = 64;

const Well = styled.View`
  flex: 1;
  overflow: hidden;
`;

const Help = styled.ScrollView`
  position: absolute;
  top: 0;
  width: 100%;
  max-height: 100%;
  background-color: ${({ theme }) => theme.panel};
`;

const HELP_MARGIN = { paddingHorizontal: 8, paddingBottom: 8 };

const Caption = styled(Detail).attrs({ $centred: true })`
  flex-shrink: 1;
  margin: 0 12px ${UNDER_CAPTION}px;
  overflow: hidden;
`;

/** A view's height, which is taken to be the usual one so that the drawing need not wait. */
function useHeight(usual: number) {
  const [height, setHeight] = useState(usual);
  const measure = ({ nativeEvent }: LayoutChangeEvent) =>
    setHeight(Math.round(nativeEvent.layout.height) || height);
  return [height, measure] as const;
}

interface Props extends Size {
  live: LiveWidget;
  /** How much of the height the card has grown by, to fit what it holds. Absent if it cannot grow. */
  grown?: number;
  onScreen?: boolean;
  fullScreen?: boolean;
}

/** A widget's header, body and caption, in a card or on the whole screen. */
export function CardFace(props: Props) {
  const { live, width, grown, onScreen, fullScreen } = props;
  const { widget, kind, scene, act } = live;
  // Text and tab can be long, so their cards follow the typing and never hold it up.
  const config =
    useDeferredValue(kind.keyed ? undefined : live.config) ?? live.config;
  const { id, caption } = widget;
  const { editable, need } = useBoard();
  const [helping, toggleHelp] = useReducer(shown => !shown, false);
  const [headerHeight, measureHeader] = useHeight(HEADER_HEIGHT);
  const [captionHeight, measureCaption] = useHeight(CAPTION_LINE);
  const chrome = headerHeight + (caption ? captionHeight + UNDER_CAPTION : 0);
  const height = Math.max(HEADER_HEIGHT, props.height - chrome);

  // A card that can grow does so for a long caption or large text, which then take nothing from the drawing.
  const usual = HEADER_HEIGHT + (caption ? CAPTION_LINE + UNDER_CAPTION : 0);
  const excess = grown === undefined ? 0 : Math.max(0, chrome - usual);
  const { fontScale } = useWindow();
  const lines = Math.floor(props.height / HEIGHT_PER_LINE / fontScale) || 1;

  // A drawing is given the room that the layout stores, or growing would change what it needs.
  const stored = props.height - (grown ?? 0);
  const given = Math.max(HEADER_HEIGHT, stored - chrome + excess);
  const NativeBody = nativeBodies[widget.type as WidgetType];
  const heading = useMemo(
    () =>
      derived(scene, now => ({
        ...kind.heading(config, now),
        silent: kind.isSilent?.(config, now),
      })),
    [kind, config, scene],
  );
  const drawing = useMemo(() => {
    const frame: Frame = { width, height: given, use: 'screen', editable };
    return NativeBody
      ? undefined
      : derived(scene, now => ({
          ...kind.draw(config, now, frame),
          label: heading.get().title,
        }));
  }, [NativeBody, kind, config, scene, heading, width, given, editable]);
  const bodyScene = usePicked(scene, now => NativeBody && now);

  const [textHeight, setTextHeight] = useState(0);
  const whole = usePicked(scene, () => drawing?.get().height) ?? textHeight;
  const needed = overflows(whole, given - excess)
    ? whole + chrome + 2 * BORDER
    : 0;
  useLayoutEffect(() => {
    if (!fullScreen) {
      need(id, needed);
    }
  }, [need, id, needed, fullScreen]);

  const swipes = usePicked(scene, () =>
    overflows(drawing?.get().width ?? 0, width),
  );
  const body = { width, height, onAction: act };
  return (
    <>
      <CardHeader
        {...{ live, heading, swipes, width, fullScreen, helping }}
        onHelp={toggleHelp}
        onLayout={measureHeader}
      />
      <Well>
        {drawing && <DrawingWindow {...body} drawing={drawing} owner={id} />}
        {NativeBody && bodyScene && (
          <NativeBody
            {...body}
            config={config}
            scene={bodyScene}
            editable={editable}
            onHeight={setTextHeight}
          />
        )}
        {helping && (
          <Help nestedScrollEnabled contentContainerStyle={HELP_MARGIN}>
            <Callout text={kind.help} />
          </Help>
        )}
      </Well>
      {caption ? (
        <Caption
          numberOfLines={grown === undefined ? lines : undefined}
          onLayout={measureCaption}
        >
          {caption}
        </Caption>
      ) : null}
      {drawing && onScreen && <ReadyNotes drawing={drawing} />}
    </>
  );
}
